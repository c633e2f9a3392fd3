import { capitalise } from "@copita/common/wording";
import {
  type Aroma,
  AROMA_FAMILIES,
  MAX_INTENSITY,
} from "@copita/validators/aroma";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { StepSlider } from "@/components/StepSlider";
import { Text } from "@/components/Text";
import { layout } from "@/styles/layout";
import { useFieldContext } from "./contexts";

const LABEL_WIDTH = 56;

/** One slider from 0 to 5 for each aroma family. */
export function AromaInput(): ReactElement {
  const field = useFieldContext<Aroma>();
  const { fontScale } = useWindowDimensions();

  return (
    <View>
      {AROMA_FAMILIES.map((family) => (
        <View key={family} style={layout.row}>
          <Text aria-hidden style={{ minWidth: LABEL_WIDTH * fontScale }}>
            {capitalise(family)}
          </Text>
          <StepSlider
            label={capitalise(family)}
            value={field.state.value[family] ?? 0}
            max={MAX_INTENSITY}
            onChange={(value) =>
              field.handleChange((aroma) => ({ ...aroma, [family]: value }))
            }
          />
          <Text aria-hidden variant="titleMedium" style={styles.figure}>
            {field.state.value[family] ?? 0}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ figure: { fontVariant: ["tabular-nums"] } });
