import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { layout, RADIUS } from "@/styles/layout";
import { Heading } from "./Text";

interface CardProps {
  title?: string;
  /** Stands opposite the title: a legend, a count or a small action. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Card({ title, aside, children }: CardProps): ReactElement {
  return (
    <CardFrame>
      <View style={layout.page}>
        {title !== undefined && (
          <View style={[layout.wrappingRow, styles.top]}>
            <Heading style={layout.shrink}>{title}</Heading>
            {aside}
          </View>
        )}
        {children}
      </View>
    </CardFrame>
  );
}

/** A card with no padding, for rows that bring their own. */
export function CardFrame({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, borderWidth: 1, overflow: "hidden" },
  top: { justifyContent: "space-between" },
});
