import type { Ingredient } from "./shelves";

const OTHER_NAMES = new Map<string, string>([
  ["aperitivo", "Aperol"],
  ["apple brandy", "calvados applejack"],
  ["aromatic bitters", "Angostura"],
  ["coconut rum", "Malibu"],
  ["coffee liqueur", "Kahlúa"],
  ["cola", "Coke"],
  ["cream liqueur", "Baileys"],
  ["elderflower liqueur", "St-Germain"],
  ["orange curaçao", "Grand Marnier"],
  ["raspberry liqueur", "Chambord"],
  ["red bitter", "Campari"],
  ["soda water", "club seltzer"],
  ["sparkling wine", "champagne prosecco cava"],
  ["sugar syrup", "simple gomme"],
  ["triple sec", "Cointreau"],
] satisfies [Ingredient, string][]);

/** The words that find an ingredient: people look for "Campari", not "red bitter". */
export function searchTextOf(ingredient: string): string {
  return `${ingredient} ${OTHER_NAMES.get(ingredient) ?? ""}`;
}
