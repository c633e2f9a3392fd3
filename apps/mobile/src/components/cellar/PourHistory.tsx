import { formatVolume } from "@copita/common/volume";
import type { CellarItem } from "@copita/validators/cellar";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DrinkResponsibly } from "@/components/DrinkResponsibly";
import { Caption, Text } from "@/components/Text";
import { formatDay } from "@/lib/days";
import { undoPour } from "@/store/cellar/thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";
import { layout } from "@/styles/layout";

export function PourHistory({ item }: { item: CellarItem }): ReactElement {
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectUnit);

  return (
    <Card title="Pour history">
      {item.pours.map(({ id, ml, pouredAt }) => {
        const amount = formatVolume(ml, unit);
        const day = formatDay(pouredAt);
        return (
          <View key={id} style={layout.row}>
            <View accessible style={layout.fill}>
              <Text>{amount}</Text>
              <Caption>{day}</Caption>
            </View>
            {!item.isReserved && (
              <Button
                isCompact
                kind="plain"
                label="Undo"
                accessibleName={`Undo the pour of ${amount} on ${day}`}
                onPress={() => dispatch(undoPour(item, id))}
              />
            )}
          </View>
        );
      })}
      <DrinkResponsibly />
    </Card>
  );
}
