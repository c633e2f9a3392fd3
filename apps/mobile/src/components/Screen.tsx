import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, SPACE, TITLE_SCALE_LIMIT } from "@/styles/layout";
import { IconButton } from "./IconButton";
import { Heading } from "./Text";

export interface ScreenProps {
  title: string;
  /** Buttons opposite the title. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The first screen of a tab. */
export function TabScreen({
  title,
  actions,
  children,
}: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();

  return (
    <View style={[layout.fill, { paddingTop: top }]}>
      <View style={[layout.wrappingRow, styles.tabHeader]}>
        <Heading
          variant="headlineLarge"
          maxFontSizeMultiplier={TITLE_SCALE_LIMIT}
          style={layout.grow}
        >
          {title}
        </Heading>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** A screen that was opened from another, with the way back. */
export function Screen({
  title,
  actions,
  children,
}: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();

  return (
    <View style={[layout.fill, { paddingTop: top }]}>
      <View style={styles.header}>
        <BackArrow />
        <Heading
          variant="headlineSmall"
          maxFontSizeMultiplier={TITLE_SCALE_LIMIT}
          numberOfLines={2}
          style={layout.fill}
        >
          {title}
        </Heading>
        {actions}
      </View>
      {children}
    </View>
  );
}

export function BackArrow(): ReactElement {
  // A screen that a link opened has nothing behind it.
  return (
    <IconButton
      icon="arrow-left"
      label="Back"
      onPress={() => (router.canGoBack() ? router.back() : router.replace("/"))}
    />
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 72,
    alignContent: "center",
    paddingHorizontal: SPACE.edge,
    paddingVertical: SPACE.md,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    padding: SPACE.xs,
    paddingRight: SPACE.sm,
  },
});
