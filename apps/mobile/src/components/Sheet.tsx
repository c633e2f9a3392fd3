import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetHandle,
  type BottomSheetHandleProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, { Easing, FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useNotices } from "@/contexts/notices";
import { useBackButton } from "@/hooks/use-back-button";
import { layout, MOTION_MS, RADIUS, SPACE } from "@/styles/layout";
import { Overlay } from "./Overlay";
import { Heading } from "./Text";

const SLIDE = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };
const FULL_HEIGHT = ["100%"];

interface SheetProps {
  title: string;
  /** For content that changes length as the member types. Otherwise the sheet fits its content. */
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Rises from the bottom for as long as it is rendered. */
export function Sheet({
  title,
  isTall = false,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const notices = useNotices();
  useBackButton(onClose);
  // A snackbar left by the screen behind would cover the sheet.
  useEffect(() => notices.clear(), [notices]);

  return (
    <Overlay>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(MOTION_MS)}
        exiting={FadeOut.duration(MOTION_MS)}
        style={layout.fill}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.backdrop },
          ]}
        />
        <BottomSheet
          // Left accessible, the sheet is one element to VoiceOver and hides what it holds.
          accessible={false}
          accessibilityRole="none"
          animationConfigs={SLIDE}
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? FULL_HEIGHT : undefined}
          topInset={insets.top + SPACE.xl}
          enablePanDownToClose
          enableOverDrag={false}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          backgroundComponent={Ground}
          handleComponent={Handle}
          backgroundStyle={[styles.ground, { backgroundColor: colors.surface }]}
          handleIndicatorStyle={{ backgroundColor: colors.outline }}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + SPACE.edge },
            ]}
          >
            <Heading variant="headlineSmall">{title}</Heading>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Overlay>
  );
}

// The library's ground and handle each tell screen readers that they are a slider, which does nothing.
function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} />;
}

function Handle(props: BottomSheetHandleProps): ReactElement {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    borderTopLeftRadius: RADIUS.pill,
    borderTopRightRadius: RADIUS.pill,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.edge },
});
