import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { AppFrame } from "@/components/shell/AppFrame";
import { ScreenStack } from "@/components/shell/ScreenStack";
import { useAppSelector } from "@/store/hooks";
import { selectStage } from "@/store/session/stage";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

export default function StagesLayout(): ReactElement {
  const stage = useAppSelector(selectStage);

  return (
    <AppFrame>
      <ScreenStack>
        <Stack.Protected guard={stage === "home"}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={stage === "welcome"}>
          <Stack.Screen name="(auth)/welcome" />
        </Stack.Protected>
        <Stack.Protected guard={stage === "tasteSetup"}>
          <Stack.Screen name="(auth)/taste-setup" />
        </Stack.Protected>
      </ScreenStack>
    </AppFrame>
  );
}
