import { capitalise } from "@copita/common/wording";
import { type AnyFieldMeta, useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SubmitButton } from "@/components/form/SubmitButton";
import type { TaskForm } from "@/components/form/use-task-form";
import type { ReviewContent } from "@/store/reviews/content";
import { SPACE } from "@/styles/layout";

/** Stays in reach under the long form, and repeats an error whose field may have scrolled away. */
export function PostBar({
  form,
  submission,
}: TaskForm<ReviewContent>): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const problem = useStore(form.store, ({ fieldMeta }) =>
    firstProblemIn(fieldMeta),
  );

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.bar,
        { paddingBottom: bottom + SPACE.md },
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <SubmitButton
        label="Post"
        submission={{ ...submission, failure: problem ?? submission.failure }}
      />
    </KeyboardStickyView>
  );
}

function firstProblemIn(
  fields: Record<string, AnyFieldMeta | undefined>,
): string | undefined {
  const problems = Object.entries(fields).flatMap(
    ([name, field]) =>
      field?.errors.map(({ message }) => `${capitalise(name)}: ${message}`) ??
      [],
  );
  return problems[0];
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.edge,
    borderTopWidth: 1,
  },
});
