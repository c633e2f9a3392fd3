import type { AccountDeletion, DataExport } from "@copita/validators/account";
import { toDay } from "@/lib/days";
import { leaveAccount } from "@/store/session/thunks";
import type { AppThunk } from "@/store/types";

// A long-standing member has many thousands of records.
const TIMEOUT_MS = 60_000;

export function shareOwnData(): AppThunk {
  return async (_dispatch, _getState, { callServer, device }) => {
    const data = await callServer<DataExport>({
      url: "/me/export",
      timeoutMs: TIMEOUT_MS,
    });
    await device.files.share({
      name: `copita-data-${toDay(new Date())}.json`,
      type: "application/json",
      text: JSON.stringify(data, null, 2),
    });
  };
}

export function deleteAccount(params: AccountDeletion): AppThunk {
  return async (dispatch, _, { callServer }) => {
    await callServer({
      method: "DELETE",
      url: "/me",
      params,
      timeoutMs: TIMEOUT_MS,
    });
    await dispatch(leaveAccount());
  };
}
