import { list } from "./list";

/** Never tell two bottles apart. The kinds among them are compared as kinds instead. */
export const FILLER_WORDS = list(`
  the, and, of, a, by, de, di, du, no, in, with, brand, co, company, distillery, distilleries
  distilling, dist, label, us1, flavor, flavour, bottling, spirits, spirit, year, years, bottle, straight, kentucky, finish, finished, edition
  whisky, whiskey, scotch, bourbon, vodka, gin, rum, ron, rhum, tequila, mezcal, cognac, brandy
  armagnac, bas-armagnac, calvados, liqueur, liquor, licor, liquore, likör, cordial, schnapps
`);

const WHISKY_STYLES = list(
  "single malt, blended malt, single grain, single pot still, blended",
);
const SCOTCH_REGIONS = list("highland, speyside, islay, lowland, campbeltown");
const NATIONALITIES = list(`
  american, canadian, irish, japanese, indian, french, italian, spanish, greek, german, dutch
  swedish, polish, russian, mexican, jamaican, puerto rican, english, scottish
`);

/** A name may leave any of these out, but a bottle is only one from each list. */
export const ALTERNATIVE_WORDS = [WHISKY_STYLES, SCOTCH_REGIONS, NATIONALITIES];

/** Only describe or praise a bottle. Even one list may print them for one size and not another. */
export const DESCRIPTIVE_WORDS = [
  ...NATIONALITIES,
  ...list(`
    original, deluxe, luxury, authentic, genuine, handmade, handcrafted, craft, artisan, artisanal
    quality, triple distilled, distilled, series, collection, twist, infusion, infused, style
    ceramic, shine, moonshine, grappa, pisco, cachaça, soju, shochu, baijiu, aquavit, akvavit
    absinthe, eau de vie, agricole, london dry, blue agave, unblended
  `),
];

/** Often left off a name. They tell bottles apart only when one list carries both. */
export const OPTIONAL_WORDS = [
  ...DESCRIPTIVE_WORDS,
  ...WHISKY_STYLES,
  ...SCOTCH_REGIONS,
  ...list(`
    classic, premium, ultra premium, super premium, fine, finest, pure, organic, natural, smooth
    artesanal, traditional, old, aged, matured, cask, wood, small batch, malt, blend, grain
    selection, limited, limited edition, limited release, release, special release, special edition
    single, vintage, holiday, decanter, sour mash, london, dry, joven, agave, herb, herbal, amaro, aperitivo, aperitif
    barbados, canada, caribbean, england, france, holland, iceland, india, ireland, italy, japan
    jamaica, mexico, scotland, uk, wales, colorado, iowa, new york, tennessee, texas, virginia
    washington, oaxaca, jerez, distillers, farm, family, brothers, sons, house
  `),
];

/** Say no more than an age beside them does, as in "Añejo 12 Year Old". */
export const WORDS_FOR_AGED = list("añejo, reserve, grand, special, solera");

/** Like a flavour, one of these always makes another bottle. */
export const VARIETY_WORDS = list(`
  wheat, wheated, corn, spiced, sloe, old tom, blanco, reposado, añejo, extra añejo, cristalino
  vs, vsop, xo, napoléon, white, black, dark, gold, red, blue, green, pink, rosa, rose, sour
`);

/** Make another bottle, unless a barcode or a rare strength shows otherwise. */
export const EXPRESSION_WORDS = list(`
  single barrel, cask strength, full proof, high proof, bottled in bond, overproof
  navy strength, reserve, select, special, private, rare, batch, double, triple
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
  gold: "oro",
  mount: "mt",
  "navy strength": "navy",
  oak: "oaked",
  reserve: "reserva, riserva",
  special: "especial",
  spiced: "spice",
  grand: "gran, grande",
  cacao: "cocoa",
  coffee: "café",
  cream: "crème",
  px: "pedro ximenez",
  st: "saint, street",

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
