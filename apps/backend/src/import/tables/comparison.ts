import { list } from "./list";

/** Never tell two bottles apart. The kinds among them are compared as kinds instead. */
export const FILLER_WORDS = list(`
  the, and, of, a, by, de, di, du, no, in, with, brand, co, company, distillery, distilleries
  distilling, dist, label, spirits, spirit, year, years, bottle, straight, kentucky, finish, finished, edition
  whisky, whiskey, scotch, bourbon, vodka, gin, rum, ron, rhum, tequila, mezcal, cognac, brandy
  armagnac, bas-armagnac, calvados, liqueur, liquor, licor, liquore, likör, cordial, schnapps
`);

/** Often left off a name. They tell bottles apart only when one list carries both. */
export const OPTIONAL_WORDS = list(`
  original, classic, premium, ultra premium, super premium, deluxe, fine, finest, pure, authentic, genuine, organic
  natural, handmade, handcrafted, craft, artisan, artesanal, traditional, old, aged, series
  collection, limited, limited edition, limited release, release, small batch, triple distilled
  distilled, distillers, twist, infusions, infusion, infused, style, matured, cask, casks, wood
  single malt, blended malt, single grain, single pot still, malt, blend, blended, sour mash
  london dry, london, dry, joven, agave, blue agave, moonshine, grappa, pisco, cachaça, soju, shochu
  aquavit, akvavit, absinthe, amaro, aperitivo, eau de vie, agricole, grande champagne, fine champagne
  american, canadian, irish, japanese, french, italian, swedish, polish, russian, mexican, indian
  caribbean, jamaican, puerto rican, tennessee, texas, highland, speyside, islay, lowland, campbeltown
  special release, special edition, shine, estate, farm, farms, family, brothers, sons, house
  herb, herbal, holland, dutch, german, spanish, greek, france, italy, mexico, ireland, canada
  scottish, england, grain, luxury, smooth, quality, imported, selection, decanter, ceramic, holiday
`);

/** Like a flavour, one of these always makes another bottle. */
export const VARIETY_WORDS = list(`
  wheat, wheated, corn, spiced, sloe, old tom, blanco, reposado, añejo, extra añejo, cristalino
  vs, vsop, xo, napoléon, white, black, dark, gold, red, blue, green, pink, rosa, rose, sour
`);

/** Make another bottle, unless a barcode or a rare strength shows otherwise. */
export const EXPRESSION_WORDS = list(`
  single barrel, cask strength, full proof, high proof, bottled in bond, overproof
  navy strength, navy, reserve, select, special, private, rare, vintage, batch, double, triple
  toasted, oak, barrel, peated, smoked, smoky, kosher, anniversary, rye, high rye, extra, ultra
  sherry, port, madeira, wine, px, oloroso, sauternes, mizunara, amburana, rum, cognac, calvados
  grand, platinum, imperial, master, founder, cigar, winter, summer, christmas, pechuga, light
  adelphi, cadenhead, choice, laing, macphail, particular, rattray, samaroli, signatory, taylor
`);

/** After one of these, a spirit or a flavour only says what the cask held before. */
export const CASK_WORDS = list(`
  cask, casks, barrel, barrels, barreled, finish, finished, wood, oak, hogshead, butt, matured
`);

/** Words that different lists, or markets, use for the same bottle. */
export const SYNONYMS: Record<string, string> = {
  blanco: "silver, plata",
  "bottled in bond": "bonded",
  "cask strength": "barrel strength, barrel proof",
  oak: "oaked",
  reserve: "reserva, riserva",
  special: "especial",
  spiced: "spice",
  grand: "gran, grande",
  cacao: "cocoa",
  px: "pedro ximenez",
  st: "saint",
  vs: "very special",
  xo: "extra old",
  original: "originale",
  classic: "clásico, classico, classique",
  "single barrel": "single cask",
  château: "ch",
  1: "one",
  2: "two, ii",
  3: "three, iii",
  4: "four, iv",
  5: "five",
  6: "six, vi",
  7: "seven, vii",
  8: "eight, viii",
  9: "nine, ix",
  10: "ten",
  11: "xi",
  12: "twelve, xii",
};
