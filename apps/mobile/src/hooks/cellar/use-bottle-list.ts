import type { CellarItem } from "@copita/validators/cellar";
import { useDeferredValue, useMemo } from "react";
import {
  arrange,
  type Arrangement,
  type BottleSegment,
} from "@/lib/cellar/arrange";
import { createFuzzySearch } from "@/lib/fuzzy-search";
import { selectCellarItems } from "@/store/cellar/selectors";
import { useAppSelector } from "@/store/hooks";

export function useBottleList(
  segment: BottleSegment,
  arrangement: Arrangement,
  searchText: string,
): CellarItem[] {
  const items = useAppSelector(selectCellarItems);
  const search = useMemo(
    () => createFuzzySearch(arrange(items, segment, arrangement), textOf),
    [items, segment, arrangement],
  );
  const text = useDeferredValue(searchText);
  return useMemo(() => search(text), [search, text]);
}

function textOf({ spirit, shelf, note }: CellarItem): string {
  const { name, producer, type, style, region } = spirit;
  return [name, producer, type, style, region, shelf, note].join(" ");
}
