import { countOf } from "@copita/common/wording";
import type { Gift, GiftsByGiver } from "@copita/validators/gift";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CardFrame } from "@/components/Card";
import { MemberButton } from "@/components/member/MemberLine";
import { MenuRow } from "@/components/MenuRow";
import { OfflineBanner } from "@/components/OfflineBanner";
import { RowList } from "@/components/RowList";
import { SpiritRow } from "@/components/spirit/SpiritRow";
import { Loaded, MessageView } from "@/components/StatusViews";
import { Tally } from "@/components/Tally";
import { Caption } from "@/components/Text";
import { useWaitingGiftCount } from "@/hooks/gifts/use-waiting-gift-count";
import {
  useReceivedGiftsQuery,
  useWaitingGiftCountQuery,
} from "@/lib/api/gifts";
import { formatDay } from "@/lib/days";
import { layout } from "@/styles/layout";

type Row = GiftsByGiver | Gift;

/** The Cellar's "Gifts I received". */
export function ReceivedGifts(): ReactElement {
  const received = useReceivedGiftsQuery();
  const waiting = useWaitingGiftCountQuery();
  const rows = received.data?.items.flatMap((group) => [group, ...group.gifts]);

  return (
    <>
      {rows && <OfflineBanner />}
      <RowList<Row>
        data={rows ?? []}
        getItemType={(row) => ("gifts" in row ? "giver" : "gift")}
        renderItem={renderRow}
        onRefresh={() =>
          Promise.all([received.refetch().unwrap(), waiting.refetch()])
        }
        ListHeaderComponent={GiftMenu}
        ListEmptyComponent={
          <Loaded query={received}>
            {() => (
              <MessageView
                icon="gift-open-outline"
                title="No gifts yet"
                message="The gifts that you accept are kept here, by giver."
              />
            )}
          </Loaded>
        }
      />
    </>
  );
}

function GiftMenu(): ReactElement {
  const count = useWaitingGiftCount();

  return (
    <View style={layout.page}>
      <CardFrame>
        <MenuRow
          icon="inbox-outline"
          label="Gift inbox"
          aside={<Tally count={count} />}
          onPress={() => router.navigate("/gift-inbox")}
        />
        <MenuRow
          icon="gift-outline"
          label="Give a gift"
          onPress={() => router.navigate("/gift")}
        />
      </CardFrame>
    </View>
  );
}

function renderRow({ item }: { item: Row }): ReactElement {
  if ("gifts" in item)
    return (
      <MemberButton
        lead="From"
        member={item.giver}
        detail={countOf(item.gifts.length, "gift")}
      />
    );

  return (
    <SpiritRow spirit={item.spirit} aside={null}>
      <Caption>{formatDay(item.createdAt)}</Caption>
      {item.message !== null && (
        <Caption colour="onSurface">“{item.message}”</Caption>
      )}
    </SpiritRow>
  );
}
