import type { ReactElement, ReactNode } from "react";
import { RefreshControl, type ScrollViewProps, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useBottomRoom } from "@/hooks/use-bottom-room";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { layout } from "@/styles/layout";

// Enough for a field's error and the button under it.
const ROOM_ABOVE_KEYBOARD = 120;

interface PageProps {
  /** Offers pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  onScroll?: ScrollViewProps["onScroll"];
  children: ReactNode;
}

/** A screen's scrolling body, clear of the keyboard and the home bar. */
export function Page({
  onRefresh,
  onScroll,
  children,
}: PageProps): ReactElement {
  const pull = usePullToRefresh(async () => onRefresh?.());
  const bottomRoom = useBottomRoom();

  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={[
        layout.page,
        styles.content,
        { paddingBottom: bottomRoom },
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
