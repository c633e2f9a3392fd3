import type { ReactElement } from "react";
import { PagedRows } from "@/components/PagedRows";
import { MessageView } from "@/components/StatusViews";
import { useDebounced } from "@/hooks/use-debounced";
import { useGiftPicksInfiniteQuery } from "@/lib/api/gift-recipients";
import { PickRow, type PicksProps } from "./PickRow";

export function CatalogPicks({
  recipient,
  text,
  onChoose,
}: PicksProps & { text: string }): ReactElement {
  const q = useDebounced(text.trim());

  return (
    <PagedRows
      query={useGiftPicksInfiniteQuery({ id: recipient.id, q })}
      renderItem={({ item }) => (
        <PickRow pick={item} onPress={() => onChoose({ spiritId: item.id })} />
      )}
      empty={
        <MessageView
          icon="magnify"
          title="No spirit found"
          message="Check the spelling, or try fewer words."
        />
      }
    />
  );
}
