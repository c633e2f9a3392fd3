import { type ReactElement, useEffect, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { useDevice } from "@/contexts/device";
import type { Access } from "@/lib/device/access";

/** The system asks only once or twice, so we ask where the member can see what it is for. */
export function NotificationOffer(): ReactElement | null {
  const { notifier } = useDevice().push;
  const [access, setAccess] = useState<Access>();
  useEffect(() => void notifier.checkAccess().then(setAccess), [notifier]);

  if (access !== "askable") return null;
  return (
    <Banner
      icon="bell-outline"
      message="Get notified of gifts while Copita is open"
      action={
        <Button
          kind="plain"
          isCompact
          label="Turn on"
          accessibleName="Turn on notifications"
          onPress={() => notifier.askForAccess().then(setAccess)}
        />
      }
    />
  );
}
