import { countOf } from "@copita/common/wording";
import type { SpiritPage } from "@copita/validators/spirit-page";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/ProgressBar";
import { Stars } from "@/components/review/Stars";
import { Caption, Text } from "@/components/Text";
import { layout, SPACE } from "@/styles/layout";

export function RatingSpread({
  page,
}: {
  page: SpiritPage;
}): ReactElement | null {
  const { ratingAvg, ratingCount, ratingSpread } = page;
  if (ratingAvg === null) return null;

  const bars = ratingSpread
    .map((count, index) => ({ stars: index + 1, count }))
    .reverse();
  return (
    <View style={[layout.row, styles.spread]}>
      <View style={layout.centred}>
        <Text aria-hidden variant="displaySmall">
          {ratingAvg.toFixed(1)}
        </Text>
        <Stars rating={ratingAvg} />
        <Caption>{countOf(ratingCount, "review")}</Caption>
      </View>
      <View style={layout.fill}>
        {bars.map(({ stars, count }) => (
          <View
            key={stars}
            accessible
            aria-label={`${countOf(stars, "star")}: ${countOf(count, "review")}`}
            style={layout.row}
          >
            <Caption style={styles.figure}>{stars}</Caption>
            <View style={layout.fill}>
              <ProgressBar share={count / ratingCount} />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { gap: SPACE.lg },
  figure: { fontVariant: ["tabular-nums"] },
});
