import type { BadgeProgress } from "@copita/validators/reward";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Icon } from "@/components/Icon";
import { badgeIcon } from "@/components/member/Badges";
import { ProgressBar } from "@/components/ProgressBar";
import { Caption, Text } from "@/components/Text";
import { formatDay } from "@/lib/days";
import { layout, SPACE } from "@/styles/layout";

export function BadgeRow({ badge }: { badge: BadgeProgress }): ReactElement {
  const { colors } = useTheme();
  const { code, title, rule, goal, progress, earnedAt } = badge;

  return (
    <View accessible style={[layout.row, styles.row]}>
      <View
        style={[
          layout.centred,
          styles.medal,
          {
            backgroundColor: earnedAt ? colors.primary : colors.surfaceVariant,
          },
        ]}
      >
        <Icon
          name={badgeIcon(code)}
          colour={earnedAt ? "onPrimary" : "onSurfaceVariant"}
        />
      </View>
      <View style={styles.words}>
        <View style={[layout.wrappingRow, styles.top]}>
          <Text variant="titleMedium">{title}</Text>
          <Caption>
            {earnedAt ? formatDay(earnedAt) : `${progress} of ${goal}`}
          </Caption>
        </View>
        <Caption>{rule}</Caption>
        {!earnedAt && <ProgressBar share={progress / goal} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.md, paddingVertical: SPACE.xs },
  medal: { width: 48, height: 48, borderRadius: 24 },
  words: { flex: 1, gap: SPACE.xs },
  top: { justifyContent: "space-between", rowGap: 0 },
});
