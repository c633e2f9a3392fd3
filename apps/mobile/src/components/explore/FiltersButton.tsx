import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Sheet } from "@/components/Sheet";
import { Tally } from "@/components/Tally";
import { countFilters, type FilterChoices } from "./filter-choices";
import { FiltersForm } from "./FiltersForm";

interface FiltersButtonProps {
  applied: FilterChoices;
  onApply: (choices: FilterChoices) => void;
}

export function FiltersButton({
  applied,
  onApply,
}: FiltersButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const count = countFilters(applied);

  function apply(choices: FilterChoices): void {
    onApply(choices);
    setIsOpen(false);
  }

  return (
    <View>
      <IconButton
        icon="tune-variant"
        label={count > 0 ? `Filters, ${count} on` : "Filters"}
        onPress={() => setIsOpen(true)}
      />
      <View aria-hidden style={styles.badge}>
        <Tally count={count} />
      </View>
      {isOpen && (
        <Sheet title="Filters" onClose={() => setIsOpen(false)}>
          <FiltersForm applied={applied} onApply={apply} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: 0, right: 0, pointerEvents: "none" },
});
