import { queueWrite } from "@/store/offline-queue/thunks";
import type { AppThunk } from "@/store/types";
import { countingStarted, countingStopped } from "./slice";

/** Resolves with false, and changes nothing, if the member keeps their location from the app. */
export function startCountingActivity(): AppThunk<boolean> {
  return async (dispatch, _, { device }) => {
    if ((await device.location.askForAccess()) !== "granted") return false;
    dispatch(countingStarted());
    return true;
  };
}

/** The erasure is queued, so it also follows any review that is still waiting with a position. */
export function stopCountingActivity(): AppThunk {
  return async (dispatch) => {
    const change = dispatch(countingStopped());
    await dispatch(
      queueWrite({
        label: "Erase your positions from Nearby",
        request: { method: "DELETE", url: "/me/positions" },
        change,
      }),
    );
  };
}
