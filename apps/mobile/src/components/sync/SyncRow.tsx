import { router } from "expo-router";
import type { ReactElement } from "react";
import { MenuRow } from "@/components/MenuRow";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";

export function SyncRow(): ReactElement {
  const { kind, summary } = useSyncStatus();

  return (
    <MenuRow
      icon={kind === "problem" ? "sync-alert" : "sync"}
      label="Sync"
      detail={summary}
      onPress={() => router.navigate("/sync")}
    />
  );
}
