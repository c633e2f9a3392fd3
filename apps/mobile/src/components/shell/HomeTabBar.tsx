import { countOf } from "@copita/common/wording";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Icon } from "@/components/Icon";
import { Tally } from "@/components/Tally";
import { Tappable } from "@/components/Tappable";
import { Text } from "@/components/Text";
import { useWaitingGiftCount } from "@/hooks/gifts/use-waiting-gift-count";
import { TAB_LIST } from "@/lib/tab-list";
import { layout, RADIUS, SPACE } from "@/styles/layout";
import { HOME_TABS, type HomeTab } from "./tabs";

export function HomeTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const waitingGifts = useWaitingGiftCount();

  function open({ route }: HomeTab, index: number): void {
    // The open tab's stack hears this and returns to its first screen.
    navigation.emit({
      type: "tabPress",
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    if (index !== state.index) navigation.navigate(route);
  }

  return (
    <View
      {...TAB_LIST}
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {HOME_TABS.map((tab, index) => (
        <TabButton
          key={tab.route}
          tab={tab}
          isOpen={index === state.index}
          gifts={tab.route === "(cellar)" ? waitingGifts : 0}
          onPress={() => open(tab, index)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: HomeTab;
  isOpen: boolean;
  gifts: number;
  onPress: () => void;
}

function TabButton({
  tab: { label, icon },
  isOpen,
  gifts,
  onPress,
}: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const ink = isOpen ? "onSurface" : "onSurfaceVariant";

  return (
    <Tappable
      role="tab"
      aria-label={
        gifts > 0 ? `${label}, ${countOf(gifts, "gift")} waiting` : label
      }
      aria-selected={isOpen}
      // Five labels cannot grow far. On iOS, a long press shows one at the member's text size.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          layout.centred,
          styles.pill,
          {
            backgroundColor: isOpen ? colors.primaryContainer : colors.surface,
          },
        ]}
      >
        <Icon name={icon} colour={ink} />
        <Tally count={gifts} style={styles.count} />
      </View>
      <Text
        variant={isOpen ? "labelMedium" : "bodyMedium"}
        colour={ink}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACE.sm,
  },
  pill: { width: 56, height: 32, borderRadius: RADIUS.card },
  count: { position: "absolute", top: -SPACE.xs, right: 0 },
});
