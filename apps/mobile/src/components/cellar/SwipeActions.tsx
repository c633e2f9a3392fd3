import type { CellarItem } from "@copita/validators/cellar";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { useTheme } from "react-native-paper";
import { Icon } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";
import { Text } from "@/components/Text";
import type { PerformAction } from "@/hooks/cellar/use-bottle-actions";
import { actionsFor, BOTTLE_ACTIONS } from "@/lib/cellar/actions";
import { layout, SPACE } from "@/styles/layout";

const BUTTONS = [
  { action: "finish", ground: "primaryContainer", ink: "onPrimaryContainer" },
  { action: "delete", ground: "errorContainer", ink: "onErrorContainer" },
] as const;

interface SwipeActionsProps {
  item: CellarItem;
  onAction: PerformAction;
  children: ReactNode;
}

/** Shortcuts behind a row. They are hidden from screen readers, which find them on the bottle's screen. */
export function SwipeActions({
  item,
  onAction,
  children,
}: SwipeActionsProps): ReactElement {
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const possible = actionsFor(item);
  const buttons = BUTTONS.filter(({ action }) => possible.includes(action));

  // The list recycles rows, and one must not arrive at another bottle swiped open.
  useEffect(() => swipeable.current?.reset(), [item.id]);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={(_progress, _offset, { close }) => (
        <View aria-hidden style={styles.buttons}>
          {buttons.map(({ action, ground, ink }) => (
            <Tappable
              key={action}
              onPress={() => {
                close();
                onAction(action, item);
              }}
              style={[
                layout.centred,
                styles.button,
                { backgroundColor: colors[ground] },
              ]}
            >
              <Icon name={BOTTLE_ACTIONS[action].icon} colour={ink} />
              <Text variant="labelMedium" colour={ink}>
                {BOTTLE_ACTIONS[action].word}
              </Text>
            </Tappable>
          ))}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row" },
  button: { gap: SPACE.xs, minWidth: 88, paddingHorizontal: SPACE.sm },
});
