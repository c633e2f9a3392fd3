import { combineSlices, type UnknownAction } from "@reduxjs/toolkit";
import { baseApi } from "@/lib/api/base";
import { accountSlice } from "./account/slice";
import { cellarSlice } from "./cellar/slice";
import { cocktailsSlice } from "./cocktails/slice";
import { nearbySlice } from "./nearby/slice";
import { networkSlice } from "./network";
import { queueSlice } from "./offline-queue/slice";
import { reviewsSlice } from "./reviews/slice";
import { scanSlice } from "./scan/slice";
import { sessionSlice, signedIn, signedOut } from "./session/slice";
import { settingsSlice } from "./settings";
import { storageSlice, storedStateRead } from "./storage/slice";
import { viewedSpiritsSlice } from "./viewed-spirits/slice";

const slices = combineSlices(
  baseApi,
  storageSlice,
  networkSlice,
  settingsSlice,
  sessionSlice,
  accountSlice,
  queueSlice,
  cellarSlice,
  reviewsSlice,
  viewedSpiritsSlice,
  cocktailsSlice,
  nearbySlice,
  scanSlice,
);

export type RootState = ReturnType<typeof slices>;

/** All but the phone's own settings belongs to one account, and goes when that account does. */
export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (storedStateRead.match(action))
    return slices({ ...state, ...action.payload }, action);
  if (!state || !endsAccount(state, action)) return slices(state, action);

  const { storage, network, settings } = state;
  return slices({ storage, network, settings }, action);
}

function endsAccount({ account }: RootState, action: UnknownAction): boolean {
  return (
    signedOut.match(action) ||
    (signedIn.match(action) && action.payload.user.id !== account.user?.id)
  );
}
