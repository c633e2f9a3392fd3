// Model-written. Words are folded and have no plural "s", as wordFor gives them.

function wordsIn(text: string): string[] {
  return text.trim().split(/\s+/);
}

const NUMBER_WORDS = wordsIn(`
  one two three four five six seven eight nine ten
  eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty`);

/** Spellings that are matched as another word. */
export const SYNONYMS = new Map([
  ...NUMBER_WORDS.map((word, index) => [word, String(index + 1)] as const),
  ...wordsIn("years yrs yr yo anos ans").map((word) => [word, "year"] as const),
  ...Object.entries({
    whiskey: "whisky",
    rhum: "rum",
    ron: "rum",
    wodka: "vodka",
    mescal: "mezcal",
    licor: "liqueur",
    likor: "liqueur",
    liquore: "liqueur",
    akvavit: "aquavit",
    flavored: "flavoured",
    saint: "st",
    mt: "mount",
    // Renamed in 2024. Bottles and lists with the old name are still about.
    plantation: "planteray",
  }),
]);

export const SPIRIT_KINDS = wordsIn(`
    whisky bourbon rum gin vodka tequila mezcal cognac brandy liqueur
    armagnac calvado grappa pisco cachaca aquavit absinthe`);

/** A bottle is one of each group at most. */
export const RIVAL_KINDS = [
  SPIRIT_KINDS,
  wordsIn("bourbon rye"),
  wordsIn("blanco reposado anejo"),
  wordsIn("vs vsop xo"),
];

/** What else comes in a bottle. */
export const OTHER_KINDS = wordsIn(`
    beer bier biere birra cerveza lager pils pilsner ale stout brewing brewery cider
    wine winery vineyard brut prosecco sparkling
    cabernet sauvignon merlot chardonnay pinot riesling shiraz malbec zinfandel
    water soda cola tonic lemonade juice syrup sauce vinegar oil`);

/** Words that carry no meaning of their own in a name. */
export const LINKING_WORDS = new Set(
  wordsIn("a and by de del di du el in la le no of the with y year old"),
);

/** Words that people and labels leave out of a name. */
export const FILLER_WORDS = new Set([
  ...LINKING_WORDS,
  ...SPIRIT_KINDS,
  ...wordsIn(`
    scotch irish kentucky tennessee canadian japanese london
    straight blended aged flavoured distillery co company`),
]);

/** Words that are printed on any label, however few names hold them. */
export const SMALL_PRINT_WORDS = new Set(
  wordsIn(`
    alc alcohol vol volume proof ml cl net content est estd established since founded
    distilled distilling distiller bottled bottle matured produced product produce imported made
    handmade handcrafted crafted hand filtered chill non natural quality premium finest smooth
    spirit drink enjoy responsibly government warning an from for at on to is our original
    scotland ireland france mexico usa islay speyside malt agave`),
);

/** The matcher knows these even if no name holds them. */
export const LISTED_SPELLINGS = [
  ...SYNONYMS.keys(),
  ...OTHER_KINDS,
  ...FILLER_WORDS,
  ...SMALL_PRINT_WORDS,
];
