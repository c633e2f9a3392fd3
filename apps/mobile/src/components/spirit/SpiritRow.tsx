import { compatibilityScore } from "@copita/common/compatibility";
import { countryName } from "@copita/common/countries";
import { describeKind } from "@copita/common/styles";
import { capitalise } from "@copita/common/wording";
import type { SpiritSummary } from "@copita/validators/spirit";
import { router } from "expo-router";
import { memo, type ReactElement, type ReactNode } from "react";
import { BottleTile } from "@/components/bottle/BottleTile";
import { ListRow } from "@/components/ListRow";
import { Caption } from "@/components/Text";
import { selectTaste } from "@/store/account/slice";
import { useAppSelector } from "@/store/hooks";
import { AverageRating } from "./AverageRating";
import { ScorePill } from "./ScorePill";

interface SpiritRowProps {
  spirit: SpiritSummary;
  /** In place of the member's own score. Null shows nothing there. */
  aside?: ReactNode;
  /** In place of the rating. */
  children?: ReactNode;
  /** In place of opening the spirit's page. */
  onPress?: (spirit: SpiritSummary) => void;
}

export const SpiritRow = memo(function SpiritRow({
  spirit,
  aside = <OwnScore spirit={spirit} />,
  children = <AverageRating spirit={spirit} />,
  onPress = openPage,
}: SpiritRowProps): ReactElement {
  return (
    <ListRow
      picture={<BottleTile spirit={spirit} />}
      title={spirit.name}
      aside={aside}
      onPress={() => onPress(spirit)}
    >
      <Caption>{factsLine(spirit)}</Caption>
      {children}
    </ListRow>
  );
});

function OwnScore({ spirit }: { spirit: SpiritSummary }): ReactElement {
  return (
    <ScorePill
      score={compatibilityScore(useAppSelector(selectTaste), spirit)}
    />
  );
}

function openPage({ id }: SpiritSummary): void {
  router.navigate(`/spirit/${id}`);
}

/** "Whisky · Islay · 43%", without what we do not know. */
function factsLine(spirit: SpiritSummary): string {
  const { type, region, country, abvPct } = spirit;
  const kind = type === "other" ? describeKind(spirit) : capitalise(type);
  const district = region?.split(",")[0];
  const place =
    district && district !== kind ? district : country && countryName(country);
  return [kind, place, abvPct && `${abvPct}%`].filter(Boolean).join(" · ");
}
