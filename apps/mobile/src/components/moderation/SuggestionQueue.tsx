import { router } from "expo-router";
import type { ReactElement } from "react";
import { Icon } from "@/components/Icon";
import { RowList } from "@/components/RowList";
import { SpiritRow } from "@/components/spirit/SpiritRow";
import { Loaded, MessageView } from "@/components/StatusViews";
import { Text } from "@/components/Text";
import { useQueuedSuggestionsQuery } from "@/lib/api/moderation";
import { formatDay } from "@/lib/days";

export function SuggestionQueue(): ReactElement {
  const query = useQueuedSuggestionsQuery();

  return (
    <Loaded query={query}>
      {({ items }) => (
        <RowList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <SpiritRow
              spirit={item.spirit}
              aside={<Icon name="chevron-right" />}
              onPress={() => router.navigate(`/decide/${item.id}`)}
            >
              <Text variant="labelMedium" colour="primary">
                New {item.kind} · {formatDay(item.createdAt)}
              </Text>
            </SpiritRow>
          )}
          onRefresh={() => query.refetch().unwrap()}
          ListEmptyComponent={
            <MessageView
              icon="check-all"
              title="No suggestions waiting"
              message="Pull down to look again."
            />
          }
        />
      )}
    </Loaded>
  );
}
