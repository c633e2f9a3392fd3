import { useOnResume } from "@/hooks/use-on-resume";
import { cocktailsEndpoint } from "@/lib/api/cocktails";
import { refreshPantry } from "@/store/cocktails/thunks";
import { useAppDispatch } from "@/store/hooks";

export function useCocktailsSync(): void {
  const dispatch = useAppDispatch();
  useOnResume(() => dispatch(refreshPantry()));
  // Ahead of need, so that the tab works even if it is first opened offline.
  cocktailsEndpoint.useQuerySubscription();
}
