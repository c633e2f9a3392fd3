import type { Position } from "@copita/validators/position";
import { readRoughPosition } from "@/lib/nearby/rough-position";
import type { AppThunk } from "@/store/types";
import { selectIsActivityCounted } from "./slice";

// A scan goes without its position rather than wait for it.
const PATIENCE_MS = 300;

/** The rounded position for a scan or a review, or nothing unless the member has agreed. Never asks. */
export function readActivityPosition(): AppThunk<Partial<Position>> {
  return async (_, getState, { device }) => {
    if (!selectIsActivityCounted(getState())) return {};
    return (await readRoughPosition(device.location, PATIENCE_MS)) ?? {};
  };
}
