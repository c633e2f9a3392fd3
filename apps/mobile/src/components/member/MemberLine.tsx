import type { MemberName } from "@copita/validators/user";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";
import { Caption, Text } from "@/components/Text";
import { layout, SPACE } from "@/styles/layout";
import { Avatar } from "./Avatar";

interface MemberLineProps {
  /** Null for someone who has left. */
  member: MemberName | null;
  /** "From" or "To". */
  lead?: string;
  detail?: string;
}

export function MemberLine({
  member,
  lead,
  detail,
}: MemberLineProps): ReactElement {
  const name = member?.displayName ?? "Former member";

  return (
    <View style={styles.line}>
      <Avatar member={member} />
      <View style={layout.fill}>
        <Text variant="titleMedium">
          {lead ? `${lead} ${name}` : name}
          {member && <Caption> #{member.tag}</Caption>}
        </Text>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </View>
    </View>
  );
}

interface MemberButtonProps extends MemberLineProps {
  /** In place of opening the member's card. */
  onPress?: (member: MemberName) => void;
}

export function MemberButton({
  onPress = openCard,
  ...line
}: MemberButtonProps): ReactElement {
  const { member } = line;
  if (!member) return <MemberLine {...line} />;

  return (
    <Tappable onPress={() => onPress(member)} style={styles.button}>
      <View style={layout.fill}>
        <MemberLine {...line} />
      </View>
      <Icon name="chevron-right" />
    </Tappable>
  );
}

function openCard({ id }: MemberName): void {
  router.navigate(`/member/${id}`);
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.edge,
    paddingVertical: SPACE.md,
  },
  button: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACE.edge,
  },
});
