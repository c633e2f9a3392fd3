import type { CellarItem } from "@copita/validators/cellar";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { CardFrame } from "@/components/Card";
import { MenuRow } from "@/components/MenuRow";
import type { PerformAction } from "@/hooks/cellar/use-bottle-actions";
import {
  BOTTLE_ACTIONS,
  type BottleAction,
  canBeGiven,
} from "@/lib/cellar/actions";

interface BottleMenuProps {
  item: CellarItem;
  actions: BottleAction[];
  onAction: PerformAction;
}

export function BottleMenu({
  item,
  actions,
  onAction,
}: BottleMenuProps): ReactElement {
  const { id, spiritId, list } = item;

  return (
    <CardFrame>
      <MenuRow
        icon="text-box-outline"
        label="Tasting notes and reviews"
        onPress={() => router.navigate(`/spirit/${spiritId}`)}
      />
      {list === "collection" && canBeGiven(item) && (
        <MenuRow
          icon="gift-outline"
          label="Give as gift"
          onPress={() =>
            router.navigate(`/gift?spiritId=${spiritId}&cellarItemId=${id}`)
          }
        />
      )}
      {actions.map((action) => (
        <MenuRow
          key={action}
          icon={BOTTLE_ACTIONS[action].icon}
          label={BOTTLE_ACTIONS[action].label}
          isDangerous={action === "delete"}
          onPress={() => onAction(action, item)}
        />
      ))}
    </CardFrame>
  );
}
