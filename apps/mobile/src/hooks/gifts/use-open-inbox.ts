import type { GiftBox } from "@copita/validators/gift";
import { router, useSegments } from "expo-router";
import { useCallback, useEffect, useRef } from "react";

/** Opens the Gift inbox from any screen. */
export function useOpenInbox(): (box: GiftBox) => void {
  const segments: string[] = useSegments();
  // A snackbar may call this long after the render that it came from.
  const areTabsCovered = useRef(false);

  useEffect(() => {
    areTabsCovered.current =
      segments[0] === "(app)" && segments[1] !== "(tabs)";
  }, [segments]);

  return useCallback((box) => {
    const inbox = { pathname: "/gift-inbox", params: { box } };
    // An editor is left first, or a second set of tabs would open on top of it.
    if (areTabsCovered.current) router.dismissTo(inbox);
    else router.navigate(inbox);
  }, []);
}
