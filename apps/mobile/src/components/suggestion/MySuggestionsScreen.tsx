import { printedBarcode } from "@copita/common/barcode";
import type { Suggestion } from "@copita/validators/suggestion";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { LoadedRows } from "@/components/LoadedRows";
import { Screen } from "@/components/Screen";
import { SpiritRow } from "@/components/spirit/SpiritRow";
import { MessageView } from "@/components/StatusViews";
import { Caption, Text } from "@/components/Text";
import { useOwnSuggestionsQuery } from "@/lib/api/suggestions";
import type { ColourRole } from "@/styles/palette";

const OUTCOMES: Record<
  Suggestion["state"],
  { words: string; colour: ColourRole }
> = {
  pending: { words: "Waiting for a moderator", colour: "primary" },
  approved: { words: "Approved", colour: "tertiary" },
  twin: { words: "Already in the catalog", colour: "onSurfaceVariant" },
  rejected: { words: "Not accepted", colour: "error" },
};

export function MySuggestionsScreen(): ReactElement {
  const query = useOwnSuggestionsQuery();

  return (
    <Screen title="My suggestions">
      <LoadedRows
        query={query}
        renderItem={({ item }) => <OwnSuggestionRow suggestion={item} />}
        empty={
          <MessageView
            icon="lightbulb-outline"
            title="No suggestions yet"
            message="Found a bottle that the catalog lacks? Tell us about it."
          >
            <Button
              label="Suggest new spirit"
              onPress={() => router.navigate("/suggest")}
            />
          </MessageView>
        }
      />
    </Screen>
  );
}

function OwnSuggestionRow({
  suggestion,
}: {
  suggestion: Suggestion;
}): ReactElement {
  const { spirit, barcode, state, rejectionReason } = suggestion;

  return (
    <SpiritRow spirit={spirit} aside={null}>
      {barcode && <Caption>Barcode {printedBarcode(barcode)}</Caption>}
      <Text variant="labelMedium" colour={OUTCOMES[state].colour}>
        {OUTCOMES[state].words}
      </Text>
      {rejectionReason !== null && <Caption>{rejectionReason}</Caption>}
    </SpiritRow>
  );
}
