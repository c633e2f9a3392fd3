import type { Cocktail } from "@copita/validators/cocktail";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { layout, SPACE } from "@/styles/layout";

export function RecipeSteps({
  cocktail,
}: {
  cocktail: Cocktail;
}): ReactElement {
  const steps = cocktail.steps.split("\n");
  if (cocktail.garnish) steps.push(`Serve with ${cocktail.garnish}.`);

  return (
    <Card title="Steps">
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text variant="titleLarge" colour="primary" style={styles.number}>
            {index + 1}
          </Text>
          <Text style={layout.fill}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "baseline", gap: SPACE.md },
  number: { minWidth: SPACE.lg, textAlign: "center" },
});
