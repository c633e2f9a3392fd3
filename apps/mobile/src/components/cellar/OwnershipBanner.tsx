import { isOwned } from "@copita/common/bottle";
import type { SpiritSummary } from "@copita/validators/spirit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Icon } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";
import { describeOwnership } from "@/lib/cellar/wording";
import { selectItemsOfSpirit } from "@/store/cellar/selectors";
import { useAppSelector } from "@/store/hooks";

/** Says what the member has of a spirit, and opens the bottle that they would reach for. */
export function OwnershipBanner({
  spirit,
}: {
  spirit: SpiritSummary;
}): ReactElement | null {
  const items = useAppSelector((state) =>
    selectItemsOfSpirit(state, spirit.id),
  );
  const message = describeOwnership(items);
  const nearest =
    items.find(({ state }) => state === "open") ??
    items.find(isOwned) ??
    items.find(({ list }) => list === "wishlist") ??
    items[0];
  if (!message || !nearest) return null;

  return (
    <Tappable onPress={() => router.navigate(`/bottle/${nearest.id}`)}>
      <Banner
        icon={nearest.list === "wishlist" ? "heart" : "check-circle-outline"}
        message={message}
        action={<Icon name="chevron-right" colour="onPrimaryContainer" />}
      />
    </Tappable>
  );
}
