import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { Screen, type ScreenProps } from "@/components/Screen";
import { useIsModerator } from "@/hooks/account/use-is-moderator";

/** Turns away a member who follows a link here. The server refuses them too. */
export function ModeratorScreen(props: ScreenProps): ReactElement {
  return useIsModerator() ? (
    <Screen {...props} />
  ) : (
    <Redirect href="/profile" />
  );
}
