import type { Cocktail } from "@copita/validators/cocktail";
import { cocktailsEndpoint } from "@/lib/api/cocktails";
import { selectRecipes } from "@/store/cocktails/slice";
import { useAppSelector } from "@/store/hooks";

interface RecipesQuery {
  data: Cocktail[] | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** The recipes that are stored on the phone, and how their download is going. */
export function useRecipes(): RecipesQuery {
  const stored = useAppSelector(selectRecipes);
  // They change only with a release of the server, so no screen needs to ask again.
  const { error, isFetching, refetch } = cocktailsEndpoint.useQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  return { data: stored ?? undefined, error, isFetching, refetch };
}
