import type { User } from "@copita/validators/user";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { layout, RADIUS, SPACE } from "@/styles/layout";

const ICONS: Record<string, IconName> = {
  "first-scan": "line-scan",
  "label-spotter": "eye-outline",
  "first-review": "pencil-outline",
  "note-taker": "notebook-outline",
  "good-nose": "scent",
  "open-mind": "compass-outline",
  "10-countries": "earth",
  "cellar-of-5": "bottle-wine-outline",
  "cellar-of-25": "bookshelf",
  "first-gift": "gift-outline",
  "good-friend": "hand-heart-outline",
  "catalog-scout": "binoculars",
};

/** The server may know badges that are newer than the app. */
export function badgeIcon(code: string): IconName {
  return ICONS[code] ?? "medal-outline";
}

export function EarnedBadges({ badges }: Pick<User, "badges">): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={layout.wrappingRow}>
      {badges.map(({ code, title }) => (
        <View
          key={code}
          style={[
            layout.row,
            styles.badge,
            { backgroundColor: colors.primaryContainer },
          ]}
        >
          <Icon name={badgeIcon(code)} size={20} colour="onPrimaryContainer" />
          <Text
            variant="labelMedium"
            colour="onPrimaryContainer"
            style={layout.shrink}
          >
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
});
