import type { MemberName } from "@copita/validators/user";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Caption, Heading } from "@/components/Text";
import { layout, SPACE } from "@/styles/layout";
import { Avatar } from "./Avatar";

export function MemberHeading({
  member,
}: {
  member: MemberName;
}): ReactElement {
  return (
    <View style={[layout.row, styles.heading]}>
      <Avatar member={member} isLarge />
      <View style={layout.fill}>
        <Heading variant="headlineSmall">{member.displayName}</Heading>
        <Caption>#{member.tag}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACE.edge } });
