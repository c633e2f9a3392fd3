import { SPIRIT_TYPES, type SpiritType } from "@copita/validators/spirit";
import { type Ingredient, SHELVES } from "./shelves";

/** Each ingredient with those that will do in its place. A flavoured spirit stands in for nothing. */
const CHILDREN: [parent: Ingredient, children: Ingredient[]][] = [
  ["whisky", ["Scotch whisky", "Irish whiskey", "American whiskey"]],
  ["Scotch whisky", ["Islay whisky"]],
  ["American whiskey", ["bourbon", "rye whiskey"]],
  ["gin", ["Old Tom gin"]],
  [
    "rum",
    ["white rum", "aged rum", "dark rum", "overproof rum", "rhum agricole"],
  ],
  ["tequila", ["reposado tequila"]],
  ["brandy", ["cognac"]],
  ["orange liqueur", ["triple sec", "orange curaçao"]],
  ["lime juice", ["fresh lime"]],
  ["sugar syrup", ["sugar"]],
  ["egg white", ["egg"]],
  ["coffee", ["espresso"]],
];

const PARENTS = new Map<string, Ingredient>(
  CHILDREN.flatMap(([parent, children]) =>
    children.map((child) => [child, parent] as const),
  ),
);

export const INGREDIENTS: readonly Ingredient[] = Object.values(SHELVES).flat();

const IN_CATALOG = new Set<string>([...SHELVES.Spirits, ...SHELVES.Liqueurs]);

export function isIngredient(name: string): name is Ingredient {
  return INGREDIENTS.some((ingredient) => ingredient === name);
}

/** The ingredient and all that it stands in for: bourbon, American whiskey, whisky. */
export function lineageOf(ingredient: string): string[] {
  const parent = PARENTS.get(ingredient);
  return parent ? [ingredient, ...lineageOf(parent)] : [ingredient];
}

/** The catalog's category for an ingredient, if it is a spirit at all. */
export function spiritTypeOf(ingredient: string): SpiritType | undefined {
  if (!IN_CATALOG.has(ingredient)) return undefined;

  const [nearest] = lineageOf(ingredient).flatMap((name) =>
    SPIRIT_TYPES.filter((type) => type === name),
  );
  return nearest ?? "other";
}
