import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog } from "react-native-paper";
import { layout, SPACE } from "@/styles/layout";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Heading, Text } from "./Text";

interface QuestionProps {
  title: string;
  message: string;
  /** Names what will happen, such as "Delete". */
  yesLabel: string;
  noLabel?: string;
  isBusy?: boolean;
  onYes: () => void;
  onNo: () => void;
  children?: ReactNode;
}

/** The dialog before something that cannot be undone. It shows for as long as it is rendered. */
export function Question({
  title,
  message,
  yesLabel,
  noLabel = "Cancel",
  isBusy,
  onYes,
  onNo,
  children,
}: QuestionProps): ReactElement {
  return (
    <Overlay>
      <Dialog visible onDismiss={onNo} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Heading variant="headlineSmall">{title}</Heading>
          <Text colour="onSurfaceVariant">{message}</Text>
          {children}
          <View style={[layout.wrappingRow, styles.answers]}>
            <Button kind="plain" label={noLabel} onPress={onNo} />
            <Button
              kind="danger"
              label={yesLabel}
              isBusy={isBusy}
              onPress={onYes}
            />
          </View>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "90%" },
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.edge,
  },
  answers: { justifyContent: "flex-end" },
});
