import { useRefusalNotice } from "@/hooks/sync/use-refusal-notice";
import { useOnResume } from "@/hooks/use-on-resume";
import { refreshCellar } from "@/store/cellar/thunks";
import { useAppDispatch } from "@/store/hooks";

export function useCellarSync(): void {
  const dispatch = useAppDispatch();
  useOnResume(() => dispatch(refreshCellar()));
  useRefusalNotice();
}
