import type { SpiritSummary } from "@copita/validators/spirit";
import type { SpiritPage } from "@copita/validators/spirit-page";
import { useSpiritPageQuery } from "@/lib/api/spirit-page";
import { selectCellarItems } from "@/store/cellar/selectors";
import { useAppSelector } from "@/store/hooks";
import { selectLatestWriting } from "@/store/reviews/selectors";
import type { RootState } from "@/store/root-reducer";
import { selectViewedPage } from "@/store/viewed-spirits/slice";

interface SpiritPageQuery {
  /** From the server, or as it was last viewed. */
  data: SpiritPage | undefined;
  /** Known without the page if the member owns or has reviewed the bottle. */
  spirit: SpiritSummary | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => { unwrap: () => Promise<unknown> };
}

export function useSpiritPage(spiritId: string): SpiritPageQuery {
  const { currentData, error, isFetching, refetch } =
    useSpiritPageQuery(spiritId);
  const viewed = useAppSelector((state) => selectViewedPage(state, spiritId));
  const known = useAppSelector((state) => selectKnownSpirit(state, spiritId));

  const data = currentData ?? viewed;
  return { data, spirit: data ?? known, error, isFetching, refetch };
}

function selectKnownSpirit(
  state: RootState,
  spiritId: string,
): SpiritSummary | undefined {
  const holder =
    selectLatestWriting(state, spiritId) ??
    selectCellarItems(state).find((item) => item.spiritId === spiritId);
  return holder?.spirit;
}
