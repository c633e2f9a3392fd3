import type { SpiritSummary } from "@copita/validators/spirit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { useIsModerator } from "@/hooks/account/use-is-moderator";

export function FixEntryButton({
  spirit,
}: {
  spirit: SpiritSummary;
}): ReactElement | null {
  const isModerator = useIsModerator();
  if (!isModerator || spirit.status !== "active") return null;

  return (
    <Button
      kind="outlined"
      icon="shield-edit-outline"
      label="Fix or merge this entry"
      onPress={() => router.navigate(`/edit-spirit/${spirit.id}`)}
    />
  );
}
