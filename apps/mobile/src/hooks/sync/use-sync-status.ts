import { countOf } from "@copita/common/wording";
import { useAppSelector } from "@/store/hooks";
import {
  selectRefusedWrites,
  selectWaitingWrites,
} from "@/store/offline-queue/slice";
import { selectStorageStatus } from "@/store/storage/slice";

interface SyncStatus {
  kind: "synced" | "waiting" | "problem";
  summary: string;
}

export function useSyncStatus(): SyncStatus {
  const waiting = useAppSelector(selectWaitingWrites).length;
  const refused = useAppSelector(selectRefusedWrites).length;
  const storage = useAppSelector(selectStorageStatus);

  if (storage === "unsaved")
    return { kind: "problem", summary: "Copita can't save on this phone" };
  if (refused > 0) {
    const summary = `${countOf(refused, "change")} could not be saved`;
    return { kind: "problem", summary };
  }
  if (waiting > 0) {
    const summary = `${countOf(waiting, "change")} waiting to sync`;
    return { kind: "waiting", summary };
  }
  return { kind: "synced", summary: "Everything is synced" };
}
