import { keyOf, textOf, toWords, type Word } from "../normalise/words";
import { UNNAMED_HOUSES } from "../tables/companies";
import { type Bottling, hasKnownBrand, listCount } from "./bottling";
import { isGeneric } from "./name-keys";

/** Some lists give "Crème de Pêche" or "Peat Reek" and leave the maker to another column. */
export function withMaker(
  words: Word[],
  bottling: Bottling,
  producer: string | null,
): string {
  const name = textOf(words);
  if (!producer || hasKnownBrand(bottling)) return name;

  const house = UNNAMED_HOUSES.find((house) =>
    keyOf(producer).includes(keyOf(house)),
  );
  if (house) return mentions(words, house) ? name : `${house} ${name}`;
  const isAnyones =
    listCount(bottling) === 1 && bottling.fullestName.every(isGeneric);
  return isAnyones ? `${producer} ${name}` : name;
}

function mentions(words: Word[], house: string): boolean {
  return toWords(house).some(
    ({ key }) => key.length > 3 && words.some((word) => word.key === key),
  );
}
