import { selectUser } from "@/store/account/slice";
import { useAppSelector } from "@/store/hooks";

export function useIsModerator(): boolean {
  return useAppSelector(selectUser)?.role === "moderator";
}
