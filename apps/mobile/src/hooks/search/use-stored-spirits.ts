import { describeKind } from "@copita/common/styles";
import type { SpiritSummary } from "@copita/validators/spirit";
import { createSelector } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { arrangeSpirits, type SpiritArrangement } from "@/lib/arrange-spirits";
import { createFuzzySearch } from "@/lib/fuzzy-search";
import { selectTaste } from "@/store/account/slice";
import { selectCellarItems } from "@/store/cellar/selectors";
import { useAppSelector } from "@/store/hooks";
import { selectMyReviews } from "@/store/reviews/selectors";
import { selectViewedSpirits } from "@/store/viewed-spirits/slice";

const selectSearch = createSelector(
  [selectViewedSpirits, selectCellarItems, selectMyReviews],
  (viewed, cellar, reviews) => {
    const spirits = [
      ...viewed,
      ...[...cellar, ...reviews].map(({ spirit }) => spirit),
    ];
    const spiritsById = new Map(spirits.map((spirit) => [spirit.id, spirit]));
    return createFuzzySearch([...spiritsById.values()], (spirit) =>
      [spirit.name, describeKind(spirit), spirit.region, spirit.producer].join(
        " ",
      ),
    );
  },
);

/** The spirits that the member has viewed, reviewed or put in their cellar, narrowed by `text`. */
export function useStoredSpirits(
  text: string,
  arrangement: SpiritArrangement,
): SpiritSummary[] {
  const search = useAppSelector(selectSearch);
  const taste = useAppSelector(selectTaste);
  const found = useMemo(() => search(text), [search, text]);

  return arrangeSpirits(found, arrangement, taste);
}
