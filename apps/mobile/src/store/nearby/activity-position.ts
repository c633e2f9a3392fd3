import type { Position } from "@copita/validators/position";
import type { AppThunk } from "@/store/types";

/** The rounded position for a scan or a review, or nothing unless the member has agreed. Never asks. */
export function readActivityPosition(): AppThunk<Partial<Position>> {
  return async () => ({});
}
