import { hasAroma } from "@copita/common/compatibility";
import { explainScore } from "@copita/common/score-reason";
import type { SpiritSummary } from "@copita/validators/spirit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Caption, Text } from "@/components/Text";
import { selectTaste } from "@/store/account/slice";
import { useAppSelector } from "@/store/hooks";
import { AromaRadar } from "./AromaRadar";
import { RadarLegend } from "./RadarLegend";

export function AromasCard({
  spirit,
}: {
  spirit: SpiritSummary;
}): ReactElement {
  const taste = useAppSelector(selectTaste);
  const isDescribed = hasAroma(spirit.communityAroma);

  return (
    <Card title="Aromas" aside={isDescribed && <RadarLegend taste={taste} />}>
      {isDescribed && (
        <AromaRadar community={spirit.communityAroma} taste={taste} />
      )}
      <Text>{explainScore(taste, spirit)}</Text>
      {!isDescribed && (
        <Caption>
          Describe its aromas in a review, and they will be drawn here.
        </Caption>
      )}
      {!hasAroma(taste) && (
        <Button
          kind="tonal"
          label="Set your taste"
          onPress={() => router.navigate("/taste")}
        />
      )}
    </Card>
  );
}
