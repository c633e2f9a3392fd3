import { selectIsTasteSetupDue } from "@/store/account/slice";
import type { RootState } from "@/store/root-reducer";
import { selectSessionStatus } from "./slice";

/** Which part of the app is open to whoever holds the phone. */
export function selectStage(
  state: RootState,
): "welcome" | "tasteSetup" | "home" {
  if (selectSessionStatus(state) !== "signedIn") return "welcome";
  return selectIsTasteSetupDue(state) ? "tasteSetup" : "home";
}
