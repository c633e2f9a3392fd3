import { formatCount } from "@copita/common/wording";
import type { Category } from "@copita/validators/catalog";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "@/components/Chip";
import type { Choice } from "@/components/ChoiceSheet";
import { TYPE_CHOICES } from "@/components/spirit/type-choices";
import { SPACE } from "@/styles/layout";

const ALL: Choice = { value: "", label: "All" };

interface CategoryChipsProps {
  /** The chips work without their counts while these load. */
  categories: Category[] | undefined;
  chosen: string;
  onChoose: (type: string) => void;
}

export function CategoryChips({
  categories,
  chosen,
  onChoose,
}: CategoryChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Category">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {[ALL, ...TYPE_CHOICES].map((choice) => (
          <Chip
            key={choice.value}
            label={categories ? withCount(choice, categories) : choice.label}
            isChosen={choice.value === chosen}
            onPress={() => onChoose(choice.value)}
          />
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
