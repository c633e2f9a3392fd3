import { formatVolume } from "@copita/common/volume";
import type { CellarItem } from "@copita/validators/cellar";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Caption, Text } from "@/components/Text";
import { formatPrice } from "@/lib/cellar/wording";
import { formatDay } from "@/lib/days";
import { useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";
import { layout } from "@/styles/layout";

export function BottleDetails({ item }: { item: CellarItem }): ReactElement {
  const unit = useAppSelector(selectUnit);
  const details = Object.entries({
    "Bottle size": formatVolume(item.bottleMl, "ml"),
    "Pour size": formatVolume(item.pourMl, unit),
    Price: item.price !== null && formatPrice(item.price),
    "Purchase date": item.purchaseDate && formatDay(item.purchaseDate),
    Shelf: item.shelf,
    [item.source === "gift" ? "Received as a gift" : "Added"]: formatDay(
      item.addedAt,
    ),
    Note: item.note,
  }).filter(([, value]) => value);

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
      {details.map(([label, value]) => (
        <View key={label} accessible style={[layout.wrappingRow, styles.line]}>
          <Caption>{label}</Caption>
          <Text style={layout.shrink}>{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "space-between", rowGap: 0 },
});
