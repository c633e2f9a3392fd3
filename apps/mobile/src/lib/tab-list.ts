import { Platform, type ViewProps } from "react-native";

/** The props for a row of tabs. VoiceOver ignores the roles "tab" and "tablist", and knows tabs by their bar. */
export const TAB_LIST = Platform.select<ViewProps>({
  ios: { accessibilityRole: "tabbar" },
  default: { role: "tablist" },
});
