import { selectIsOnline } from "@/store/network";
import type { RootState } from "@/store/root-reducer";
import { selectToken } from "@/store/session/slice";

export function selectCanSend(state: RootState): boolean {
  return selectToken(state) !== null && selectIsOnline(state);
}
