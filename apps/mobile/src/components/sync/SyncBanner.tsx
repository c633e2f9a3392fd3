import { router } from "expo-router";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Icon } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import { useDebounced } from "@/hooks/use-debounced";

// A write that goes through sooner than this is not worth a word.
const PATIENCE_MS = 1500;

export function SyncBanner(): ReactElement | null {
  const { kind, summary } = useSyncStatus();
  const isSlow = useDebounced(kind !== "synced", PATIENCE_MS);
  const isProblem = kind === "problem";
  if (kind === "synced" || !isSlow) return null;

  return (
    <Tappable onPress={() => router.navigate("/sync")}>
      <Banner
        isProblem={isProblem}
        icon={isProblem ? "sync-alert" : "cloud-upload-outline"}
        message={summary}
        action={<Icon name="chevron-right" />}
      />
    </Tappable>
  );
}
