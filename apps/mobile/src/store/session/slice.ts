import type { SignIn } from "@copita/validators/auth";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface SessionState {
  status: "starting" | "signedOut" | "signedIn";
  /** In memory only. Between launches it lives in the secure store. */
  token: string | null;
}

const initialState: SessionState = { status: "starting", token: null };
const NO_SESSION: SessionState = { status: "signedOut", token: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionRestored: (
      _,
      { payload: token }: PayloadAction<string | null>,
    ): SessionState => (token ? { status: "signedIn", token } : NO_SESSION),
    signedIn: (_, { payload }: PayloadAction<SignIn>): SessionState => ({
      status: "signedIn",
      token: payload.token,
    }),
    /** The server no longer knows the token. The account's data waits for the same member to return. */
    sessionExpired: () => NO_SESSION,
    signedOut: () => NO_SESSION,
  },
  selectors: {
    selectSessionStatus: ({ status }) => status,
    selectToken: ({ token }) => token,
  },
});

export const { sessionRestored, signedIn, sessionExpired, signedOut } =
  sessionSlice.actions;
export const { selectSessionStatus, selectToken } = sessionSlice.selectors;
