import type { List } from "@copita/validators/page";
import type { FlashListRef } from "@shopify/flash-list";
import { useNavigation } from "expo-router";
import {
  type ComponentProps,
  type ReactElement,
  useEffect,
  useMemo,
  useRef,
} from "react";
import { View } from "react-native";
import { toFailure } from "@/lib/api/failure";
import { layout } from "@/styles/layout";
import { Button } from "./Button";
import { RowList } from "./RowList";
import { Loaded, LoadingView } from "./StatusViews";
import { Caption } from "./Text";

interface Identified {
  id: string;
}

/** The result of an infinite query's hook. */
interface PagedQuery<Row> {
  /** While new arguments load, these are still the pages of the old ones. */
  data?: { pages: List<Row>[] };
  currentData?: { pages: List<Row>[] };
  originalArgs?: unknown;
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => { unwrap: () => Promise<unknown> };
}

interface PagedRowsProps<Row> extends Omit<
  ComponentProps<typeof RowList<Row>>,
  "data"
> {
  query: PagedQuery<Row>;
  /** Shown when the list has loaded and has no rows. */
  empty: ReactElement;
}

/** A list that reads on as it is scrolled, with its loading, empty, error and offline states. */
export function PagedRows<Row extends Identified>({
  query,
  empty,
  ListFooterComponent,
  ...props
}: PagedRowsProps<Row>): ReactElement {
  // Old rows may stand in while new ones load, but must not pass for them after a failure.
  const data = query.error ? query.currentData : query.data;
  const rows = useMemo(() => rowsOf(data?.pages ?? []), [data]);

  const navigation = useNavigation();
  const list = useRef<FlashListRef<Row>>(null);
  const request = JSON.stringify(query.originalArgs);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [request]);

  function readOn(): void {
    // A list behind another screen may measure no height, and so always seem to be at its end.
    if (!navigation.isFocused()) return;
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <RowList
      ref={list}
      data={rows}
      keyExtractor={idOf}
      onRefresh={() => query.refetch().unwrap()}
      onEndReached={readOn}
      onEndReachedThreshold={1}
      ListEmptyComponent={
        <Loaded query={{ ...query, data: query.currentData }}>
          {() => empty}
        </Loaded>
      }
      ListFooterComponent={
        query.hasNextPage ? <NextPage query={query} /> : ListFooterComponent
      }
      {...props}
    />
  );
}

function NextPage({ query }: { query: PagedQuery<unknown> }): ReactElement {
  if (query.isFetching) return <LoadingView />;

  return (
    <View style={[layout.page, layout.centred]}>
      {query.error !== undefined && (
        <Caption style={layout.centredText}>
          {toFailure(query.error).message}
        </Caption>
      )}
      <Button kind="outlined" label="Show more" onPress={query.fetchNextPage} />
    </View>
  );
}

/** A row that moved down the list between two reads is on both pages, and is shown once. */
function rowsOf<Row extends Identified>(pages: List<Row>[]): Row[] {
  const rows = pages.flatMap(({ items }) => items);
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

function idOf({ id }: Identified): string {
  return id;
}
