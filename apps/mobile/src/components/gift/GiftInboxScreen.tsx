import { type GiftBox, giftBoxSchema } from "@copita/validators/gift";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PagedRows } from "@/components/PagedRows";
import { Screen } from "@/components/Screen";
import { Segments } from "@/components/Segments";
import { MessageView } from "@/components/StatusViews";
import { useWaitingGiftCount } from "@/hooks/gifts/use-waiting-gift-count";
import { useGiftsInfiniteQuery } from "@/lib/api/gifts";
import { NotificationOffer } from "./NotificationOffer";
import { SentGift } from "./SentGift";
import { WaitingGift } from "./WaitingGift";

const WHEN_EMPTY: Record<GiftBox, { title: string; message: string }> = {
  waiting: {
    title: "No gifts waiting",
    message: "When a member sends you a bottle, you accept or decline it here.",
  },
  sent: {
    title: "No gifts sent",
    message: "The gifts that you send are listed here, with their answers.",
  },
};

export function GiftInboxScreen(): ReactElement {
  const box = giftBoxSchema.catch("waiting").parse(useLocalSearchParams().box);
  const count = useWaitingGiftCount();

  return (
    <Screen title="Gift inbox">
      <Segments
        segments={[
          { value: "waiting", label: "Waiting", count },
          { value: "sent", label: "Sent" },
        ]}
        chosen={box}
        onChoose={(chosen) => router.setParams({ box: chosen })}
      />
      <Gifts key={box} box={box} />
    </Screen>
  );
}

function Gifts({ box }: { box: GiftBox }): ReactElement {
  const query = useGiftsInfiniteQuery(box);
  const GiftCard = box === "waiting" ? WaitingGift : SentGift;

  return (
    <>
      {query.data && <OfflineBanner />}
      <PagedRows
        query={query}
        ListHeaderComponent={NotificationOffer}
        // The key keeps a recycled card from carrying its open question over to another gift.
        renderItem={({ item }) => <GiftCard key={item.id} gift={item} />}
        empty={
          <MessageView icon="gift-outline" {...WHEN_EMPTY[box]}>
            <Button
              kind="outlined"
              label="Give a gift"
              onPress={() => router.navigate("/gift")}
            />
          </MessageView>
        }
      />
    </>
  );
}
