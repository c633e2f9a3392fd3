import type { MemberName } from "@copita/validators/user";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { useAttempt } from "@/hooks/use-attempt";
import { layout, SPACE } from "@/styles/layout";
import { MemberLine } from "./MemberLine";

interface MemberWithActionProps {
  member: MemberName;
  label: string;
  onPress: () => Promise<unknown>;
}

export function MemberWithAction({
  member,
  label,
  onPress,
}: MemberWithActionProps): ReactElement {
  const attempt = useAttempt();

  return (
    <View style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <MemberLine member={member} />
      </View>
      <Button
        kind="outlined"
        isCompact
        label={label}
        accessibleName={`${label} ${member.displayName}`}
        onPress={() => attempt(onPress)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: SPACE.edge } });
