import { formatVolume } from "@copita/common/volume";
import type { CellarItem } from "@copita/validators/cellar";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FactLines } from "@/components/FactLines";
import { formatPaid } from "@/lib/cellar/wording";
import { formatDay } from "@/lib/days";
import { useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";

export function BottleDetails({ item }: { item: CellarItem }): ReactElement {
  const unit = useAppSelector(selectUnit);
  const arrival = item.source === "gift" ? "Received as a gift" : "Added";
  const facts = {
    "Bottle size": formatVolume(item.bottleMl, "ml"),
    "Pour size": formatVolume(item.pourMl, unit),
    Price: item.price === null ? null : formatPaid(item.price),
    "Purchase date": item.purchaseDate && formatDay(item.purchaseDate),
    Shelf: item.shelf,
    [arrival]: formatDay(item.addedAt),
    Note: item.note,
  };

  return (
    <Card
      title="Details"
      aside={
        <Button
          isCompact
          kind="plain"
          icon="pencil-outline"
          label="Edit"
          accessibleName="Edit details"
          onPress={() => router.navigate(`/edit-bottle/${item.id}`)}
        />
      }
    >
      <FactLines facts={facts} />
    </Card>
  );
}
