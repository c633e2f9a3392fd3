import {
  formatAmount,
  formatVolume,
  type VolumeUnit,
} from "@copita/common/volume";
import type { Gift } from "@copita/validators/gift";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardFrame } from "@/components/Card";
import { MemberButton } from "@/components/member/MemberLine";
import { SpiritRow } from "@/components/spirit/SpiritRow";
import { Caption, Text } from "@/components/Text";
import { formatDay } from "@/lib/days";
import { useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";
import { layout, SPACE } from "@/styles/layout";

interface GiftFrameProps {
  gift: Gift;
  /** Which of its two members heads the card. */
  lead: "From" | "To";
  /** Stands under the message. */
  children: ReactNode;
}

export function GiftFrame({
  gift: { giver, recipient, createdAt, spirit, bottle, message },
  lead,
  children,
}: GiftFrameProps): ReactElement {
  const unit = useAppSelector(selectUnit);

  return (
    <View style={styles.margins}>
      <CardFrame>
        <MemberButton
          lead={lead}
          member={lead === "From" ? giver : recipient}
          detail={formatDay(createdAt)}
        />
        <SpiritRow spirit={spirit} aside={null}>
          {bottle ? (
            <Caption>{describeBottle(bottle, unit)}</Caption>
          ) : undefined}
        </SpiritRow>
        <View style={layout.page}>
          {message !== null && <Text>“{message}”</Text>}
          {children}
        </View>
      </CardFrame>
    </View>
  );
}

function describeBottle(
  { bottleMl, remainingMl }: NonNullable<Gift["bottle"]>,
  unit: VolumeUnit,
): string {
  const size = formatVolume(bottleMl, unit);
  return remainingMl === bottleMl
    ? `A full ${size} bottle`
    : `${formatAmount(remainingMl, unit)} of ${size} left`;
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SPACE.edge, paddingTop: SPACE.edge },
});
