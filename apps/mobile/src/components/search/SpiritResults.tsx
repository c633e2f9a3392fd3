import type { SpiritFilters } from "@copita/validators/catalog";
import type { SpiritSummary } from "@copita/validators/spirit";
import type { ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useCallback } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PagedRows } from "@/components/PagedRows";
import { SpiritRow } from "@/components/spirit/SpiritRow";
import { MessageView } from "@/components/StatusViews";
import { useDebounced } from "@/hooks/use-debounced";
import { useSpiritsInfiniteQuery } from "@/lib/api/catalog";
import { toFailure } from "@/lib/api/failure";
import type { SpiritArrangement } from "@/lib/arrange-spirits";
import { selectTaste } from "@/store/account/slice";
import { useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";
import { StoredSpirits } from "./StoredSpirits";

interface SpiritResultsProps extends SpiritArrangement {
  /** What is in the search box now. */
  text: string;
  header?: ReactElement;
  /** The next step to offer when nothing is found. */
  emptyAction?: (text: string) => ReactNode;
  /** In place of opening the spirit's page. */
  onPick?: (spirit: SpiritSummary) => void;
  /** What else to read again when the list is pulled. */
  onRefresh?: () => void;
}

/** The catalog's spirits or, when the server is out of reach, those already on the phone. */
export function SpiritResults({
  text,
  filters,
  sort,
  header,
  emptyAction,
  onPick,
  onRefresh,
}: SpiritResultsProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const taste = useAppSelector(selectTaste);
  const q = useDebounced(text.trim());
  const query = useSpiritsInfiniteQuery({
    q,
    ...filters,
    sort,
    taste: sort === "match" ? taste : undefined,
  });
  const renderItem = useCallback<ListRenderItem<SpiritSummary>>(
    ({ item }) => <SpiritRow spirit={item} onPress={onPick} />,
    [onPick],
  );

  function refresh(): Promise<unknown> {
    onRefresh?.();
    return query.refetch({ refetchCachedPages: false }).unwrap();
  }

  if (!isOnline || (query.isError && !query.currentData)) {
    return (
      <>
        <OfflineBanner />
        {isOnline && (
          <Banner
            isProblem
            icon="alert-circle-outline"
            message={toFailure(query.error).message}
            action={
              <Button
                kind="plain"
                isCompact
                label="Try again"
                onPress={query.refetch}
              />
            }
          />
        )}
        <StoredSpirits
          text={q}
          filters={filters}
          sort={sort}
          renderItem={renderItem}
        />
      </>
    );
  }

  return (
    <PagedRows
      query={query}
      renderItem={renderItem}
      onRefresh={refresh}
      ListHeaderComponent={header}
      empty={
        <MessageView
          icon="magnify"
          title="No spirits found"
          message={whyNothingIsFound(q, filters)}
        >
          {emptyAction?.(q)}
        </MessageView>
      }
    />
  );
}

function whyNothingIsFound(text: string, filters: SpiritFilters = {}): string {
  const isFiltered = Object.values(filters).some(Boolean);
  if (text === "")
    return isFiltered
      ? "Nothing passes these filters."
      : "The catalog is empty.";
  return isFiltered
    ? `Nothing matches “${text}” with these filters.`
    : `Nothing matches “${text}”. Try just the brand.`;
}
