import type { SpiritFacts, SpiritType } from "@copita/validators/spirit";
import { foldText } from "../fold";
import type { StyleOf } from "../styles";
import { isIngredient } from "./ingredients";
import type { Ingredient } from "./shelves";

type BottleFacts = Pick<
  SpiritFacts,
  "name" | "type" | "style" | "country" | "region"
>;

type Kind =
  | StyleOf<"other">
  | { [Type in SpiritType]: `${StyleOf<Type>} ${Type}` }[SpiritType];

/** Most kinds, such as "white rum" and "triple sec", are named as their ingredient is. These are not. */
const RENAMED_KINDS = new Map<string, Ingredient>([
  ["rye whisky", "rye whiskey"],
  ["Tennessee whisky", "American whiskey"],
  ["gold rum", "aged rum"],
  ["agricole rum", "rhum agricole"],
  ["armagnac", "brandy"],
  ["calvados", "apple brandy"],
] satisfies [Kind, Ingredient][]);

/** Bottles of these styles taste nothing alike, so only the name tells what one is. */
const TOLD_BY_NAME: [StyleOf<"other">, RegExp, Ingredient | null][] = [
  [
    "herbal liqueur",
    /yellow chartreuse|chartreuse.* (yellow|jaune)/,
    "yellow Chartreuse",
  ],
  [
    "herbal liqueur",
    /green chartreuse|chartreuse.* (green|verte)/,
    "green Chartreuse",
  ],
  ["herbal liqueur", /benedictine/, "Bénédictine"],
  ["herbal liqueur", /galliano/, "Galliano"],
  ["whisky liqueur", /drambuie/, "Drambuie"],
  ["liqueur", /falernum/, "falernum"],
  ["bitters", /orange/, "orange bitters"],
  ["bitters", /peychaud/, "Peychaud's bitters"],
  ["bitters", /aromatic|^angostura( bitters?)?$/, "aromatic bitters"],
  ["aperitivo", /suze|salers|gentian/, null],
];

const FLAVOURED_STYLES: readonly (string | null)[] = [
  "flavoured",
  "spiced",
  "coconut",
  "sloe",
  "citrus",
  "vanilla",
] satisfies StyleOf<SpiritType>[];

/** The most exact ingredient that a bottle is, or null if no recipe can use it. */
export function ingredientOf(bottle: BottleFacts): Ingredient | null {
  const { type, style } = bottle;
  const named = TOLD_BY_NAME.find(
    ([ofStyle, name]) => ofStyle === style && name.test(foldText(bottle.name)),
  );
  if (named) return named[2];

  const kind = type === "other" ? `${style}` : `${style} ${type}`;
  const ingredient = RENAMED_KINDS.get(kind) ?? kind;
  if (isIngredient(ingredient)) return ingredient;

  if (type === "other" || FLAVOURED_STYLES.includes(style)) return null;
  return type === "whisky" ? whiskyFrom(bottle) : type;
}

function whiskyFrom({ country, region }: BottleFacts): Ingredient {
  const place = region ?? "";
  if (country === "US") return "American whiskey";
  if (country === "IE" || /Ireland/.test(place)) return "Irish whiskey";
  if (country !== "GB" || /England|Wales/.test(place)) return "whisky";
  return /Islay/.test(place) ? "Islay whisky" : "Scotch whisky";
}
