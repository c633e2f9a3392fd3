import type { SpiritSummary } from "@copita/validators/spirit";
import type { ListRenderItem } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { RowList } from "@/components/RowList";
import { MessageView } from "@/components/StatusViews";
import { Heading } from "@/components/Text";
import { useStoredSpirits } from "@/hooks/search/use-stored-spirits";
import type { SpiritArrangement } from "@/lib/arrange-spirits";
import { layout } from "@/styles/layout";

interface StoredSpiritsProps extends SpiritArrangement {
  text: string;
  renderItem: ListRenderItem<SpiritSummary>;
}

/** What can be found without the server. */
export function StoredSpirits({
  text,
  renderItem,
  ...arrangement
}: StoredSpiritsProps): ReactElement {
  const spirits = useStoredSpirits(text, arrangement);

  return (
    <RowList
      // Each new list starts at its top.
      key={JSON.stringify([text, arrangement])}
      data={spirits}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={
        spirits.length > 0 ? (
          <Heading style={layout.page}>On this phone</Heading>
        ) : null
      }
      ListEmptyComponent={
        <MessageView
          icon="cellphone"
          title="Nothing found on this phone"
          message="Until you reconnect, search covers your cellar and the bottles you have looked at."
        />
      }
    />
  );
}
