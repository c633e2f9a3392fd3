import { nanoid } from "@reduxjs/toolkit";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";
import {
  type NoticeAction,
  NoticeContext,
  type Notices,
} from "@/contexts/notices";
import { RADIUS } from "@/styles/layout";

const READING_MS = 3500;
const DECIDING_MS = 7000;
const TAB_BAR_HEIGHT = 68;

interface Notice {
  id: string;
  message: string;
  action?: NoticeAction;
}

export function NoticeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [notices, setNotices] = useState<Notice[]>([]);
  const [current] = notices;
  const keyboardHeight = useKeyboardState(({ height }) => height);

  const controls = useMemo<Notices>(
    () => ({
      show(message, action) {
        const notice = { id: nanoid(), message, action };
        setNotices((line) => [notice, ...line.slice(1)]);
        AccessibilityInfo.announceForAccessibility(message);
      },
      showNext(message) {
        const notice = { id: nanoid(), message };
        setNotices((line) => [...line, notice]);
        AccessibilityInfo.announceForAccessibility(message);
      },
      clear: () => setNotices([]),
    }),
    [],
  );

  return (
    <NoticeContext value={controls}>
      {children}
      {current && (
        <Snackbar
          key={current.id}
          visible
          action={current.action}
          duration={current.action ? DECIDING_MS : READING_MS}
          onDismiss={() =>
            setNotices((line) => line.filter((notice) => notice !== current))
          }
          wrapperStyle={{ bottom: Math.max(TAB_BAR_HEIGHT, keyboardHeight) }}
          style={styles.snackbar}
        >
          {current.message}
        </Snackbar>
      )}
    </NoticeContext>
  );
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: RADIUS.control },
});
