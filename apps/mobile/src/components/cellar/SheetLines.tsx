// The small print that the sheets for a pour and a level share.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Problem } from "@/components/form/Problem";
import { Caption } from "@/components/Text";
import { layout, SPACE } from "@/styles/layout";

interface LineProps {
  children: string;
}

export function SheetSubject({ children }: LineProps): ReactElement {
  return <Caption style={styles.closeUnderTitle}>{children}</Caption>;
}

export function AmountOutcome({ children }: LineProps): ReactElement {
  return (
    <Caption aria-live="polite" style={layout.centredText}>
      {children}
    </Caption>
  );
}

export function AmountProblem({ children }: LineProps): ReactElement {
  return (
    <View style={layout.centred}>
      <Problem message={children} />
    </View>
  );
}

const styles = StyleSheet.create({ closeUnderTitle: { marginTop: -SPACE.sm } });
