import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { HomeTabBar } from "@/components/shell/HomeTabBar";
import { HOME_TABS } from "@/components/shell/tabs";

export default function HomeLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <HomeTabBar {...props} />}
    >
      {HOME_TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
