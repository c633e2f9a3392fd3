import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useAppSelector } from "@/store/hooks";
import { selectReducedMotion } from "@/store/settings";

/** Whether the system or the app's own setting asks for less motion. */
export function useIsMotionReduced(): boolean {
  const inApp = useAppSelector(selectReducedMotion);
  const [inSystem, setInSystem] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setInSystem);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setInSystem,
    );
    return () => subscription.remove();
  }, []);

  return inApp || inSystem;
}
