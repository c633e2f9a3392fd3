import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { OverlayHost } from "@/components/Overlay";
import { UnreadableStorageScreen } from "@/components/sync/UnreadableStorageScreen";
import { useAppSelector } from "@/store/hooks";
import { selectSessionStatus } from "@/store/session/slice";
import { selectStorageStatus } from "@/store/storage/slice";
import { FONT_FILES } from "@/styles/fonts";
import { NoticeProvider } from "./NoticeProvider";
import { Themed } from "./Themed";

/** Holds the splash screen until the fonts and the stored session are in, then provides for every screen. */
export function AppFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const [hasFonts, fontError] = useFonts({
    ...FONT_FILES,
    ...MaterialCommunityIcons.font,
  });
  const status = useAppSelector(selectSessionStatus);
  const isUnreadable = useAppSelector(selectStorageStatus) === "unreadable";
  const isReady =
    (hasFonts || fontError !== null) && (status !== "starting" || isUnreadable);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <Themed>
          <NoticeProvider>
            {/* Sheets and dialogs render here, under the snackbar and within reach of it. */}
            <OverlayHost>
              {isUnreadable ? <UnreadableStorageScreen /> : children}
            </OverlayHost>
          </NoticeProvider>
        </Themed>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
