import type { Connectivity } from "@/lib/device/connectivity";

interface SwitchedConnectivity extends Connectivity {
  /** Airplane mode. */
  setOnline(isOnline: boolean): void;
  /** Leaves the running app offline for good. One that starts later is not affected. */
  cutOffWatcher(): void;
}

export function createSwitchedConnectivity(): SwitchedConnectivity {
  let isOnline = true;
  let watcher: ((isOnline: boolean) => void) | null = null;

  return {
    watch(onChange) {
      watcher = onChange;
      onChange(isOnline);
      return () => (watcher = null);
    },
    setOnline(next) {
      isOnline = next;
      watcher?.(next);
    },
    cutOffWatcher() {
      watcher?.(false);
      watcher = null;
    },
  };
}
