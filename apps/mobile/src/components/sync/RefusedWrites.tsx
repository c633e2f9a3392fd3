import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Caption, Text } from "@/components/Text";
import { useAppDispatch } from "@/store/hooks";
import { type RefusedWrite, writeDismissed } from "@/store/offline-queue/slice";
import { joinQueue } from "@/store/offline-queue/thunks";
import { layout, SPACE } from "@/styles/layout";

export function RefusedWrites({
  refused,
}: {
  refused: RefusedWrite[];
}): ReactElement {
  const dispatch = useAppDispatch();

  return (
    <Card title="Not saved">
      {refused.map(({ write, message }) => (
        <View key={write.id} style={styles.write}>
          <Text>{write.label}</Text>
          <Caption colour="error">{message}</Caption>
          <View style={layout.wrappingRow}>
            <Button
              isCompact
              kind="outlined"
              label="Try again"
              accessibleName={`Try again: ${write.label}`}
              onPress={() => dispatch(joinQueue(write))}
            />
            <Button
              isCompact
              kind="plain"
              label="Dismiss"
              accessibleName={`Dismiss: ${write.label}`}
              onPress={() => dispatch(writeDismissed({ write }))}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ write: { gap: SPACE.sm } });
