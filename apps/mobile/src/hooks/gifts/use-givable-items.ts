import type { CellarItem } from "@copita/validators/cellar";
import type { ScoresBySpirit } from "@copita/validators/gift";
import { useMemo } from "react";
import { canBeGiven } from "@/lib/cellar/actions";
import { createFuzzySearch } from "@/lib/fuzzy-search";
import { selectCellarItems } from "@/store/cellar/selectors";
import { useAppSelector } from "@/store/hooks";

const BY_NAME = new Intl.Collator("en");

/** What the member could give from one list, the recipient's best match first. */
export function useGivableItems(
  list: CellarItem["list"],
  scores: ScoresBySpirit,
  text: string,
): CellarItem[] {
  const items = useAppSelector(selectCellarItems);

  const search = useMemo(() => {
    const scoreOf = ({ spiritId }: CellarItem): number =>
      scores[spiritId] ?? -1;
    const ranked = items
      .filter((item) => item.list === list && canBeGiven(item))
      .sort(
        (left, right) =>
          scoreOf(right) - scoreOf(left) ||
          BY_NAME.compare(left.spirit.name, right.spirit.name),
      );
    return createFuzzySearch(ranked, ({ spirit }) => spirit.name);
  }, [items, list, scores]);

  return search(text);
}
