import type { Cocktail } from "@copita/validators/cocktail";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { DrawnGlass } from "@/components/glass/DrawnGlass";
import { GLASS_SHAPES } from "@/components/glass/shapes";
import { Caption, Heading } from "@/components/Text";
import { layout, RADIUS, SPACE } from "@/styles/layout";
import { Readiness } from "./Readiness";

export function RecipeHeader({
  cocktail,
}: {
  cocktail: Cocktail;
}): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        layout.centred,
        styles.header,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <DrawnGlass cocktail={cocktail} height={136} />
      <Heading variant="headlineMedium" style={layout.centredText}>
        {cocktail.name}
      </Heading>
      <Caption>{GLASS_SHAPES[cocktail.glass].name}</Caption>
      <Readiness cocktail={cocktail} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACE.xs,
    padding: SPACE.edge,
    paddingTop: SPACE.sm,
    borderRadius: RADIUS.card,
  },
});
