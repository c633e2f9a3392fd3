import type { CellarItem } from "@copita/validators/cellar";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BottleTile } from "@/components/bottle/BottleTile";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { ProgressBar } from "@/components/ProgressBar";
import { AverageRating } from "@/components/spirit/AverageRating";
import { Caption } from "@/components/Text";
import type { PerformAction } from "@/hooks/cellar/use-bottle-actions";
import { actionsFor, BOTTLE_ACTIONS } from "@/lib/cellar/actions";
import { drawnLevel } from "@/lib/cellar/drawn-level";
import { describeLevel } from "@/lib/cellar/wording";
import { useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";
import { SPACE } from "@/styles/layout";
import { SwipeActions } from "./SwipeActions";

interface BottleRowProps {
  item: CellarItem;
  onAction: PerformAction;
}

export const BottleRow = memo(function BottleRow({
  item,
  onAction,
}: BottleRowProps): ReactElement {
  const unit = useAppSelector(selectUnit);

  return (
    <SwipeActions item={item} onAction={onAction}>
      <ListRow
        picture={<BottleTile spirit={item.spirit} level={drawnLevel(item)} />}
        title={item.spirit.name}
        action={<MainAction item={item} onAction={onAction} />}
        onPress={() => router.navigate(`/bottle/${item.id}`)}
      >
        <Caption>{describeLevel(item, unit)}</Caption>
        {item.shelf ? <Caption numberOfLines={1}>{item.shelf}</Caption> : null}
        {item.isReserved && (
          <Caption colour="primary">Reserved for a gift</Caption>
        )}
        {item.list === "wishlist" && <AverageRating spirit={item.spirit} />}
        {item.state === "open" && (
          <View style={styles.bar}>
            <ProgressBar share={item.remainingMl / item.bottleMl} />
          </View>
        )}
      </ListRow>
    </SwipeActions>
  );
});

function MainAction({ item, onAction }: BottleRowProps): ReactElement | null {
  const [action] = actionsFor(item);
  if (!action || item.state === "finished") return null;

  const { word, label } = BOTTLE_ACTIONS[action];
  return (
    <Button
      isCompact
      kind="outlined"
      label={word}
      accessibleName={`${label}: ${item.spirit.name}`}
      onPress={() => onAction(action, item)}
    />
  );
}

const styles = StyleSheet.create({ bar: { marginTop: SPACE.xs } });
