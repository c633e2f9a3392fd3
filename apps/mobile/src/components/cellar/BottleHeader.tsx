import { describeKind } from "@copita/common/styles";
import type { CellarItem } from "@copita/validators/cellar";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { DrawnBottle } from "@/components/bottle/DrawnBottle";
import { ProgressBar } from "@/components/ProgressBar";
import { Caption, Heading, Text } from "@/components/Text";
import { drawnLevel } from "@/lib/cellar/drawn-level";
import { describeLevel } from "@/lib/cellar/wording";
import { useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";
import { layout, SPACE, TITLE_SCALE_LIMIT } from "@/styles/layout";

export function BottleHeader({ item }: { item: CellarItem }): ReactElement {
  const level = describeLevel(item, useAppSelector(selectUnit));

  return (
    <View style={[layout.row, styles.header]}>
      <DrawnBottle spirit={item.spirit} height={148} level={drawnLevel(item)} />
      <View style={[layout.fill, styles.lines]}>
        <Caption>{describeKind(item.spirit)}</Caption>
        <Heading
          variant="headlineMedium"
          maxFontSizeMultiplier={TITLE_SCALE_LIMIT}
        >
          {item.spirit.name}
        </Heading>
        <Text>
          {item.list === "wishlist" ? `On your wishlist · ${level}` : level}
        </Text>
        {item.state === "open" && (
          <ProgressBar share={item.remainingMl / item.bottleMl} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.edge, paddingBottom: SPACE.xs },
  lines: { gap: SPACE.xs },
});
