import {
  AROMA_FAMILIES,
  type Aroma,
  type AromaFamily,
} from "@copita/validators/aroma";
import type { SpiritType } from "@copita/validators/spirit";
import type { StyleOf } from "./styles";

const FAVOURITES_USED = 2;

export type Kind = {
  [Type in SpiritType]: { type: Type; style?: StyleOf<Type>; region?: string };
}[SpiritType];

// Model-written. It only suggests bottles that have too few reviews, and never feeds a score.
const KINDS_KNOWN_FOR: Record<AromaFamily, Kind[]> = {
  citrus: [
    { type: "gin", style: "London dry" },
    { type: "tequila", style: "blanco" },
    { type: "other", style: "triple sec" },
  ],
  floral: [
    { type: "gin", style: "dry" },
    { type: "cognac", style: "VSOP" },
    { type: "other", style: "pisco" },
  ],
  fruity: [
    { type: "cognac" },
    { type: "whisky", region: "Speyside" },
    { type: "other", style: "calvados" },
  ],
  spicy: [
    { type: "whisky", style: "rye" },
    { type: "whisky", style: "single pot still" },
    { type: "rum", style: "spiced" },
  ],
  woody: [
    { type: "bourbon", style: "straight" },
    { type: "tequila", style: "añejo" },
    { type: "cognac", style: "XO" },
  ],
  peaty: [{ type: "whisky", region: "Islay" }],
  smoky: [{ type: "mezcal" }, { type: "whisky", region: "Islay" }],
  sweet: [
    { type: "bourbon" },
    { type: "rum", style: "aged" },
    { type: "rum", style: "dark" },
  ],
  herbal: [
    { type: "gin" },
    { type: "other", style: "herbal liqueur" },
    { type: "other", style: "amaro" },
  ],
  nutty: [
    { type: "cognac", style: "XO" },
    { type: "other", style: "armagnac" },
    { type: "other", style: "amaretto" },
  ],
};

export function kindsThatSuit(taste: Aroma): Kind[] {
  const weightOf = (family: AromaFamily): number => taste[family] ?? 0;
  return AROMA_FAMILIES.filter((family) => weightOf(family) > 0)
    .sort((left, right) => weightOf(right) - weightOf(left))
    .slice(0, FAVOURITES_USED)
    .flatMap((family) => KINDS_KNOWN_FOR[family]);
}
