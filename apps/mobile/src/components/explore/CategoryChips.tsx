import { formatCount } from "@copita/common/wording";
import type { Category } from "@copita/validators/catalog";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "@/components/Chip";
import type { Choice } from "@/components/ChoiceSheet";
import { TYPE_CHOICES } from "@/components/spirit/type-choices";
import { useChosenInView } from "@/hooks/use-chosen-in-view";
import { SPACE } from "@/styles/layout";

const ALL: Choice = { value: "", label: "All" };

interface CategoryChipsProps {
  /** Without these, the chips work and show no counts. */
  categories: Category[] | undefined;
  chosen: string;
  onChoose: (type: string) => void;
}

export function CategoryChips({
  categories,
  chosen,
  onChoose,
}: CategoryChipsProps): ReactElement {
  const { stripRef, notePlace } = useChosenInView(chosen);

  return (
    <View role="radiogroup" aria-label="Category">
      <ScrollView
        ref={stripRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {[ALL, ...TYPE_CHOICES].map((choice) => (
          <View
            key={choice.value}
            onLayout={(event) => notePlace(choice.value, event)}
          >
            <Chip
              label={categories ? withCount(choice, categories) : choice.label}
              isChosen={choice.value === chosen}
              onPress={() => onChoose(choice.value)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

function withCount(choice: Choice, categories: Category[]): string {
  const total = categories
    .filter(({ type }) => choice === ALL || type === choice.value)
    .reduce((sum, { count }) => sum + count, 0);
  return `${choice.label} ${formatCount(total)}`;
}

const styles = StyleSheet.create({
  chips: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.edge,
    paddingBottom: SPACE.md,
  },
});
