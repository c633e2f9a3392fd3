import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { layout, SPACE } from "@/styles/layout";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Caption, Text } from "./Text";

interface RowWording {
  icon?: IconName;
  label: string;
  detail?: string;
  isDangerous?: boolean;
}

interface MenuRowProps extends RowWording {
  /** Stands before the chevron. */
  aside?: ReactNode;
  onPress: () => void;
}

export function MenuRow({
  aside,
  onPress,
  ...wording
}: MenuRowProps): ReactElement {
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      <Wording {...wording} />
      {aside}
      <Icon name="chevron-right" />
    </Tappable>
  );
}

interface SwitchRowProps extends RowWording {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for thumbs and screen readers alike. */
export function SwitchRow({
  isOn,
  onChange,
  ...wording
}: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={wording.label}
      aria-checked={isOn}
      accessibilityHint={wording.detail}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Wording {...wording} />
      <View aria-hidden style={styles.untouchable}>
        <Switch value={isOn} />
      </View>
    </Tappable>
  );
}

function Wording({
  icon,
  label,
  detail,
  isDangerous,
}: RowWording): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} colour={isDangerous ? "error" : "primary"} />}
      <View style={layout.fill}>
        <Text colour={isDangerous ? "error" : "onSurface"}>{label}</Text>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.edge,
    paddingVertical: SPACE.md,
  },
  untouchable: { pointerEvents: "none" },
});
