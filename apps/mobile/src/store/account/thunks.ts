import type { User, UserChanges } from "@copita/validators/user";
import type { AppThunk } from "@/store/types";
import { userLoaded } from "./slice";

export function refreshUser(): AppThunk {
  return async (dispatch, _, { callServer }) => {
    dispatch(userLoaded(await callServer<User>({ url: "/me" })));
  };
}

export function changeUser(body: UserChanges): AppThunk {
  return async (dispatch, _, { callServer }) => {
    dispatch(
      userLoaded(await callServer<User>({ method: "PATCH", url: "/me", body })),
    );
  };
}
