import { list } from "./list";

/** Legal descriptions, and what members need of them. */
export const LONG_WINDED: Record<string, string> = {
  "kentucky straight bourbon whiskey": "Bourbon",
  "kentucky straight bourbon whisky": "Bourbon",
  "kentucky straight bourbon": "Bourbon",
  "kentucky straight rye whiskey": "Rye",
  "kentucky straight rye": "Rye",
  "bourbon whiskey": "Bourbon",
  "bourbon whisky": "Bourbon",
  "scotch whisky": "Scotch",
  "scotch whiskey": "Scotch",
  "cognac brandy": "Cognac",
  "armagnac brandy": "Armagnac",
  "cordial & liqueur": "Liqueur",
  "cordial liqueur": "Liqueur",
  "distilling co": "",
  "distilling company": "",
  distilling: "",
};

/** These go without saying after a Scottish distillery's name. */
export const SCOTCH_DESCRIPTIONS = list("single malt, scotch, whisky, whiskey");

/** These add nothing straight after a brand. */
export const BRAND_SUFFIXES = list("distillery, spirit, spirits, co");

/** A name that ends on one of these was cut short. */
export const LOOSE_ENDS = list(
  "and, by, de, del, di, du, for, from, in, no, of, the, with, w",
);
