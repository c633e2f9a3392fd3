import type { MemberName } from "@copita/validators/user";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "react-native-paper";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { layout } from "@/styles/layout";

interface AvatarProps {
  /** Null for someone who has left. */
  member: Pick<MemberName, "displayName"> | null;
  isLarge?: boolean;
}

export function Avatar({ member, isLarge }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const size = isLarge ? 64 : 40;
  // By code point, so that an emoji is not cut in half.
  const [initial] = Array.from(member?.displayName.toUpperCase() ?? "");

  return (
    <View
      aria-hidden
      style={[
        layout.centred,
        { width: size, height: size, borderRadius: size / 2 },
        {
          backgroundColor: member
            ? colors.primaryContainer
            : colors.surfaceVariant,
        },
      ]}
    >
      {member ? (
        <Text
          variant={isLarge ? "headlineLarge" : "titleLarge"}
          colour="onPrimaryContainer"
          allowFontScaling={false}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="account-outline" />
      )}
    </View>
  );
}
