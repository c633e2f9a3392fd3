import { groupBy } from "../tally";
import { familyOf } from "../normalise/families";
import type { Bottling } from "./bottling";
import type { Description } from "./describe";
import { marksExpression } from "./name-keys";

/** Gives a spirit the producer and country that it lacks, where the rest of its range all agree on them. */
export function shareWithinRanges(
  described: Map<Bottling, Description>,
): Map<Bottling, Description> {
  const ranges = groupBy(described, ([bottling]) => rangeOf(bottling));
  return new Map(
    [...described].map(([bottling, description]) => {
      const range = (ranges.get(rangeOf(bottling)) ?? []).map(
        ([, relative]) => relative,
      );
      const agreed = (fact: "producer" | "country"): string | null => {
        const [only = null, ...others] = new Set(
          range.flatMap((relative) => relative[fact] ?? []),
        );
        return description[fact] ?? (others.length === 0 ? only : null);
      };
      return [
        bottling,
        {
          ...description,
          producer: agreed("producer"),
          country: agreed("country"),
        },
      ];
    }),
  );
}

/** A range is the spirits of one family whose names begin alike. */
function rangeOf({ fullestName, kind }: Bottling): string {
  const [first = "", second = ""] = fullestName;
  const brand =
    first.length > 4 && (second === "" || marksExpression(second))
      ? first
      : `${first} ${second}`;
  return `${brand} ${familyOf(kind)}`;
}
