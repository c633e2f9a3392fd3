import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Caption } from "@/components/Text";

export function Problem({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Caption role="alert" colour="error">
      {message}
    </Caption>
  );
}
