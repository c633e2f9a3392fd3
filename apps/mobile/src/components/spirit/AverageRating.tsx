import { countOf, formatCount } from "@copita/common/wording";
import type { SpiritSummary } from "@copita/validators/spirit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Caption } from "@/components/Text";
import { layout } from "@/styles/layout";

export function AverageRating({
  spirit: { ratingAvg, ratingCount },
}: {
  spirit: SpiritSummary;
}): ReactElement {
  if (ratingAvg === null) return <Caption>No reviews yet</Caption>;

  const average = ratingAvg.toFixed(1);
  return (
    <View style={layout.tightRow}>
      <Icon name="star" size={18} colour="primary" />
      <Caption
        aria-label={`Rated ${average} in ${countOf(ratingCount, "review")}`}
      >
        {average} ({formatCount(ratingCount)})
      </Caption>
    </View>
  );
}
