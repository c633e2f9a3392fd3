import type { Gift } from "@copita/validators/gift";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Question } from "@/components/Question";
import { useGiftAnswer } from "@/hooks/gifts/use-gift-answer";
import { layout } from "@/styles/layout";
import { GiftFrame } from "./GiftFrame";

export function WaitingGift({ gift }: { gift: Gift }): ReactElement {
  const { answerWith, isBusy } = useGiftAnswer(gift);
  const [isAsking, setIsAsking] = useState(false);
  const { name } = gift.spirit;

  return (
    <GiftFrame gift={gift} lead="From">
      <View style={layout.wrappingRow}>
        <Button
          kind="outlined"
          label="Decline"
          accessibleName={`Decline ${name}`}
          disabled={isBusy}
          style={layout.grow}
          onPress={() => setIsAsking(true)}
        />
        <Button
          label="Accept"
          accessibleName={`Accept ${name}`}
          isBusy={isBusy && !isAsking}
          style={layout.grow}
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
