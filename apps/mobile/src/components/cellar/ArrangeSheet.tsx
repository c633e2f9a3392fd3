import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { SwitchRow } from "@/components/MenuRow";
import { Sheet } from "@/components/Sheet";
import { Caption } from "@/components/Text";
import { type Arrangement, ORDERS } from "@/lib/cellar/arrange";
import { layout } from "@/styles/layout";

interface ArrangeSheetProps {
  arrangement: Arrangement;
  offersFinished: boolean;
  onChange: (arrangement: Arrangement) => void;
  onClose: () => void;
}

export function ArrangeSheet({
  arrangement,
  offersFinished,
  onChange,
  onClose,
}: ArrangeSheetProps): ReactElement {
  return (
    <Sheet title="Sort and filter" onClose={onClose}>
      <Caption variant="labelMedium">Sort by</Caption>
      <View role="radiogroup" aria-label="Sort by" style={layout.wrappingRow}>
        {Object.values(ORDERS).map((order) => (
          <Chip
            key={order.label}
            label={order.label}
            isChosen={order === arrangement.order}
            onPress={() => onChange({ ...arrangement, order })}
          />
        ))}
      </View>
      {offersFinished && (
        <View style={layout.edgeToEdge}>
          <SwitchRow
            label="Show finished bottles"
            isOn={arrangement.showsFinished}
            onChange={(showsFinished) =>
              onChange({ ...arrangement, showsFinished })
            }
          />
        </View>
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
