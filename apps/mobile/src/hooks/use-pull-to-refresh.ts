import { useState } from "react";
import { useAttempt } from "./use-attempt";

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => Promise<void>;
}

/** Props for a list. The spinner shows only for the member's own pull, never for a background read. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
): PullToRefresh {
  const attempt = useAttempt();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await attempt(refresh);
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
