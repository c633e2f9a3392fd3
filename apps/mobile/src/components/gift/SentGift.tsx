import type { Gift, GiftState } from "@copita/validators/gift";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Icon, type IconName } from "@/components/Icon";
import { Question } from "@/components/Question";
import { Caption } from "@/components/Text";
import { useGiftAnswer } from "@/hooks/gifts/use-gift-answer";
import { layout } from "@/styles/layout";
import { GiftFrame } from "./GiftFrame";

const STATES: Record<GiftState, { icon: IconName; label: string }> = {
  pending: { icon: "clock-outline", label: "Pending" },
  accepted: { icon: "check-circle-outline", label: "Accepted" },
  declined: { icon: "close-circle-outline", label: "Declined" },
  cancelled: { icon: "undo", label: "Cancelled" },
};

export function SentGift({ gift }: { gift: Gift }): ReactElement {
  const { answerWith, isBusy } = useGiftAnswer(gift);
  const [isAsking, setIsAsking] = useState(false);
  const { name } = gift.spirit;
  const { icon, label } = STATES[gift.state];

  return (
    <GiftFrame gift={gift} lead="To">
      <View style={layout.wrappingRow}>
        <Icon name={icon} size={20} />
        <Caption style={layout.grow}>{label}</Caption>
        {gift.state === "pending" && (
          <Button
            kind="outlined"
            isCompact
            label="Cancel"
            accessibleName={`Cancel ${name}`}
            onPress={() => setIsAsking(true)}
          />
        )}
      </View>
      {isAsking && (
        <Question
          title="Cancel this gift?"
          message={`${name} will be taken out of their Gift inbox.`}
          yesLabel="Cancel gift"
          noLabel="Leave it"
          isBusy={isBusy}
          onYes={() => answerWith("cancel").then(() => setIsAsking(false))}
          onNo={() => setIsAsking(false)}
        />
      )}
    </GiftFrame>
  );
}
