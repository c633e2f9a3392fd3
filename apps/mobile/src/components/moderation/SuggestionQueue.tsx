import { router } from "expo-router";
import type { ReactElement } from "react";
import { Icon } from "@/components/Icon";
import { LoadedRows } from "@/components/LoadedRows";
import { SpiritRow } from "@/components/spirit/SpiritRow";
import { MessageView } from "@/components/StatusViews";
import { Text } from "@/components/Text";
import { useQueuedSuggestionsQuery } from "@/lib/api/moderation";
import { formatDay } from "@/lib/days";

export function SuggestionQueue(): ReactElement {
  const query = useQueuedSuggestionsQuery();

  return (
    <LoadedRows
      query={query}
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
      empty={
        <MessageView
          icon="check-all"
          title="No suggestions waiting"
          message="Pull down to look again."
        />
      }
    />
  );
}
