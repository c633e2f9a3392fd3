import type { Gift, GiftState } from "@copita/validators/gift";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Icon, type IconName } from "@/components/Icon";
import { Question } from "@/components/Question";
import { Caption } from "@/components/Text";
import { useGiftAnswer } from "@/hooks/gifts/use-gift-answer";
import { formatDay } from "@/lib/days";
import { layout } from "@/styles/layout";
import { GiftFrame } from "./GiftFrame";
import { MemberButton } from "./MemberLine";

const STATES: Record<GiftState, { icon: IconName; label: string }> = {
  pending: { icon: "clock-outline", label: "Pending" },
  accepted: { icon: "check-circle-outline", label: "Accepted" },
  declined: { icon: "close-circle-outline", label: "Declined" },
  cancelled: { icon: "undo", label: "Cancelled" },
};

export function WaitingGift({ gift }: { gift: Gift }): ReactElement {
  const { answerWith, isBusy } = useGiftAnswer(gift);
  const [isAsking, setIsAsking] = useState(false);
  const { name } = gift.spirit;

  return (
    <GiftFrame
      gift={gift}
      header={
        <MemberButton
          lead="From"
          member={gift.giver}
          detail={formatDay(gift.createdAt)}
        />
      }
    >
      <View style={layout.wrappingRow}>
        <Button
          kind="outlined"
          label="Decline"
          accessibleName={`Decline ${name}`}
          disabled={isBusy}
          style={styles.grow}
          onPress={() => setIsAsking(true)}
        />
        <Button
          label="Accept"
          accessibleName={`Accept ${name}`}
          isBusy={isBusy && !isAsking}
          style={styles.grow}
          onPress={() => answerWith("accept")}
        />
      </View>
      {isAsking && (
        <Question
          title="Decline this gift?"
          message={`${name} will not be added to your collection.`}
          yesLabel="Decline gift"
          noLabel="Not now"
          isBusy={isBusy}
          onYes={() => answerWith("decline").then(() => setIsAsking(false))}
          onNo={() => setIsAsking(false)}
        />
      )}
    </GiftFrame>
  );
}

export function SentGift({ gift }: { gift: Gift }): ReactElement {
  const { answerWith, isBusy } = useGiftAnswer(gift);
  const [isAsking, setIsAsking] = useState(false);
  const { name } = gift.spirit;
  const { icon, label } = STATES[gift.state];

  return (
    <GiftFrame
      gift={gift}
      header={
        <MemberButton
          lead="To"
          member={gift.recipient}
          detail={formatDay(gift.createdAt)}
        />
      }
    >
      <View style={layout.wrappingRow}>
        <Icon name={icon} size={20} />
        <Caption style={styles.grow}>{label}</Caption>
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

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
