import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "@/styles/layout";

/** The space to leave under content. Inside a tab, the tab bar has cleared the home bar already. */
export function useBottomRoom(): number {
  const { bottom } = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return SPACE.edge + (isInTab ? 0 : bottom);
}
