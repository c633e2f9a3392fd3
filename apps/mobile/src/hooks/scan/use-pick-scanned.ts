import type { Href } from "expo-router";
import { useAttempt } from "@/hooks/use-attempt";
import { useAppDispatch } from "@/store/hooks";
import { confirmScan } from "@/store/scan/thunks";

/** Opens the picked bottle's page at once, and tells the server meanwhile. */
export function usePickScanned(
  navigate: (page: Href) => void,
): (spiritId: string, bottleMl?: number | null) => void {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();

  return (id, bottleMl) => {
    void attempt(() => dispatch(confirmScan(id)));
    navigate({ pathname: "/spirit/[id]", params: { id, bottleMl } });
  };
}
