import type { User, UserChanges } from "@copita/validators/user";
import type { AppThunk } from "@/store/types";
import { userLoaded } from "./slice";

export function refreshUser(): AppThunk {
  return async (dispatch, _, { readNewest }) => {
    const user = await readNewest<User>("/me");
    if (user) dispatch(userLoaded(user));
  };
}

export function changeUser(body: UserChanges): AppThunk {
  return async (dispatch, _, { callServer }) => {
    dispatch(
      userLoaded(await callServer<User>({ method: "PATCH", url: "/me", body })),
    );
  };
}
