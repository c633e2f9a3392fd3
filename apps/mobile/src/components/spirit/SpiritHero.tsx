import { compatibilityScore } from "@copita/common/compatibility";
import { describeKind } from "@copita/common/styles";
import type { SpiritSummary } from "@copita/validators/spirit";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";
import { DrawnBottle } from "@/components/bottle/DrawnBottle";
import { ServerPhoto } from "@/components/ServerPhoto";
import { Caption, Heading } from "@/components/Text";
import { selectTaste } from "@/store/account/slice";
import { useAppSelector } from "@/store/hooks";
import { layout, RADIUS, SPACE, TITLE_SCALE_LIMIT } from "@/styles/layout";
import { AverageRating } from "./AverageRating";
import { describeOrigin } from "./origin";
import { ScorePill } from "./ScorePill";

const PICTURE = { width: 104, height: 164 };
// With less room than this beside the bottle, the words move under it.
const WORDS_WIDTH = 160;

export function SpiritHero({
  spirit,
}: {
  spirit: SpiritSummary;
}): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const taste = useAppSelector(selectTaste);
  const facts = [
    describeOrigin(spirit),
    spirit.abvPct && `${spirit.abvPct}%`,
  ].filter(Boolean);

  return (
    <View
      style={[
        layout.wrappingRow,
        styles.hero,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <View style={[layout.centred, styles.picture]}>
        {spirit.imageUrl ? (
          <ServerPhoto url={spirit.imageUrl} style={StyleSheet.absoluteFill} />
        ) : (
          <DrawnBottle spirit={spirit} height={PICTURE.height} />
        )}
      </View>
      <View style={[styles.words, { flexBasis: WORDS_WIDTH * fontScale }]}>
        <Caption>{describeKind(spirit)}</Caption>
        <Heading
          variant="headlineMedium"
          maxFontSizeMultiplier={TITLE_SCALE_LIMIT}
        >
          {spirit.name}
        </Heading>
        {facts.length > 0 && <Caption>{facts.join(" · ")}</Caption>}
        <View style={[layout.wrappingRow, styles.figures]}>
          <AverageRating spirit={spirit} />
          <ScorePill score={compatibilityScore(taste, spirit)} isSpelledOut />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: "center",
    gap: SPACE.edge,
    paddingHorizontal: SPACE.edge,
    paddingBottom: SPACE.edge,
  },
  picture: { ...PICTURE, borderRadius: RADIUS.control, overflow: "hidden" },
  words: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs },
  figures: { marginTop: SPACE.xs },
});
