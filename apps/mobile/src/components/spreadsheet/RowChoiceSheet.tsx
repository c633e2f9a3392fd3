import type { SoundRow } from "@copita/validators/cellar-import";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { MenuRow } from "@/components/MenuRow";
import { Sheet } from "@/components/Sheet";
import { SpiritRow } from "@/components/spirit/SpiritRow";
import { Text } from "@/components/Text";
import type { RowChoice } from "@/lib/spreadsheet/rows";
import { layout } from "@/styles/layout";

interface RowChoiceSheetProps {
  row: SoundRow;
  onChoose: (choice: RowChoice) => void;
  onClose: () => void;
}

export function RowChoiceSheet({
  row,
  onChoose,
  onClose,
}: RowChoiceSheetProps): ReactElement {
  function search(): void {
    onClose();
    router.navigate(`/import/search?row=${row.rowNumber}`);
  }

  return (
    <Sheet title="Which bottle is it?" onClose={onClose}>
      <Text aria-live="polite">
        Row {row.rowNumber}: “{row.name}”
      </Text>
      <View style={layout.edgeToEdge}>
        {row.candidates.map(({ spirit }) => (
          <SpiritRow
            key={spirit.id}
            spirit={spirit}
            aside={null}
            onPress={onChoose}
          />
        ))}
        <MenuRow icon="magnify" label="Search the catalog" onPress={search} />
        <MenuRow
          icon="lock-outline"
          label="Keep my own name"
          detail="A private bottle that only you see"
          onPress={() => onChoose("asTyped")}
        />
        <MenuRow
          icon="close"
          label="Leave this row out"
          onPress={() => onChoose("leftOut")}
        />
      </View>
    </Sheet>
  );
}
