import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { layout, RADIUS, SPACE, TOUCH_TARGET } from "@/styles/layout";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextEntry } from "./TextEntry";

interface SearchBoxProps {
  label: string;
  text: string;
  autoFocus?: boolean;
  /** A button at the far end, such as the filters. */
  trailing?: ReactNode;
  onChangeText: (text: string) => void;
}

export function SearchBox({
  label,
  text,
  autoFocus,
  trailing,
  onChangeText,
}: SearchBoxProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.box, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="magnify" />
      <TextEntry
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={[layout.fill, styles.entry]}
      />
      {text !== "" && (
        <IconButton
          icon="close"
          label="Clear search"
          onPress={() => onChangeText("")}
        />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.edge,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  entry: {
    minWidth: 0,
    minHeight: TOUCH_TARGET + SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
});
