import type { Aroma } from "@copita/validators/aroma";
import type { User } from "@copita/validators/user";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { signedIn } from "@/store/session/slice";

interface AccountState {
  /** The member whom everything stored on this phone belongs to. */
  user: User | null;
  isTasteSetupDue: boolean;
}

const initialState: AccountState = { user: null, isTasteSetupDue: false };
const NO_TASTE: Aroma = {};

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    userLoaded(state, { payload }: PayloadAction<User>) {
      // An unchanged taste keeps its identity, or every score on screen would render again.
      state.user = copyWithStructuralSharing(state.user, payload);
    },
    tasteSetupEnded(state) {
      state.isTasteSetupDue = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, (_, { payload }) => ({
      user: payload.user,
      isTasteSetupDue: payload.isNewMember,
    }));
  },
  selectors: {
    selectUser: ({ user }) => user,
    selectTaste: ({ user }) => user?.taste ?? NO_TASTE,
    selectIsTasteSetupDue: ({ isTasteSetupDue }) => isTasteSetupDue,
  },
});

export const { userLoaded, tasteSetupEnded } = accountSlice.actions;
export const { selectUser, selectTaste, selectIsTasteSetupDue } =
  accountSlice.selectors;
