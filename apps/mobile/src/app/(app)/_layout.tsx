import type { ReactElement } from "react";
import { ScreenStack } from "@/components/shell/ScreenStack";
import { useAccountSync } from "@/hooks/account/use-account-sync";

export const unstable_settings = { anchor: "(tabs)" };

export default function MemberLayout(): ReactElement {
  useAccountSync();
  return <ScreenStack isEdgeSwipeOnly />;
}
