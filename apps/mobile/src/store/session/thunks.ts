import type { SignIn, VerifyRequest } from "@copita/validators/auth";
import { selectUser } from "@/store/account/slice";
import type { AppThunk } from "@/store/types";
import { sessionRestored, signedIn, signedOut } from "./slice";

export function restoreSession(): AppThunk {
  return async (dispatch, getState, { device }) => {
    // iOS keeps the keychain when an app is removed, so a token alone is not a session.
    const token =
      selectUser(getState()) &&
      (await device.tokenStore.read().catch(() => null));
    dispatch(sessionRestored(token));
  };
}

export function verifyCode(body: VerifyRequest): AppThunk<SignIn> {
  return async (dispatch, getState, { device, callServer, storage }) => {
    const reply = await callServer<SignIn>({
      method: "POST",
      url: "/auth/verify",
      body,
    });
    if (reply.user.id !== selectUser(getState())?.id) device.files.discardAll();
    dispatch(signedIn(reply));
    // First, or a restart could pair this token with the last member's queue.
    await storage.save(getState);
    await device.tokenStore.save(reply.token);
    return reply;
  };
}

/** Leaves nothing of the account on the phone, whether or not the server hears of it. */
export function leaveAccount(): AppThunk {
  return async (dispatch, _, { device, callServer }) => {
    callServer({ method: "DELETE", url: "/me/session" }).catch(() => {});
    dispatch(signedOut());
    device.files.discardAll();
    await device.tokenStore.clear();
  };
}
