import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";
import { ReceivedGifts } from "@/components/gift/ReceivedGifts";
import { TabScreen } from "@/components/Screen";
import { Segments } from "@/components/Segments";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { useWaitingGiftCount } from "@/hooks/gifts/use-waiting-gift-count";
import { BottleList } from "./BottleList";
import { CellarMenu } from "./CellarMenu";

const segmentSchema = z
  .enum(["collection", "open", "wishlist", "gifts"])
  .catch("collection");

// The segment is part of the address, so that other screens can link to one.
function show(segment: z.infer<typeof segmentSchema>): void {
  router.setParams({ segment });
}

export function CellarScreen(): ReactElement {
  const segment = segmentSchema.parse(useLocalSearchParams().segment);
  const waitingGifts = useWaitingGiftCount();

  return (
    <TabScreen title="Cellar" actions={<CellarMenu />}>
      <Segments
        segments={[
          { value: "collection", label: "Collection" },
          { value: "open", label: "Open" },
          { value: "wishlist", label: "Wishlist" },
          { value: "gifts", label: "Gifts I received", count: waitingGifts },
        ]}
        chosen={segment}
        onChoose={show}
      />
      <SyncBanner />
      {segment === "gifts" ? (
        <ReceivedGifts />
      ) : (
        <BottleList
          segment={segment}
          onShowCollection={() => show("collection")}
        />
      )}
    </TabScreen>
  );
}
