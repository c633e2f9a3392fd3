import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";

/**
 * Catches up with the server now, on reconnecting and on each return to the foreground.
 * A failure is not shown: what is on screen stays until the next chance.
 */
export function useOnResume(catchUp: () => Promise<unknown>): void {
  const isOnline = useAppSelector(selectIsOnline);
  const onResume = useEffectEvent(() => void catchUp().catch(() => {}));

  useEffect(() => {
    if (!isOnline) return;
    onResume();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") onResume();
    });
    return () => subscription.remove();
  }, [isOnline]);
}
