import type { Aroma, AromaFamily } from "@copita/validators/aroma";
import type { SpiritType } from "@copita/validators/spirit";

/** What a type smells of before its own tasting note is read. */
export const TYPICAL_AROMA: Record<SpiritType, Aroma> = {
  whisky: { woody: 2, fruity: 1, sweet: 2, spicy: 1, nutty: 1 },
  bourbon: { sweet: 3, woody: 3, spicy: 2, fruity: 1, nutty: 1 },
  rum: { sweet: 3, fruity: 2, spicy: 1, woody: 1 },
  gin: { herbal: 3, citrus: 2, floral: 1, spicy: 1 },
  cognac: { fruity: 3, woody: 2, sweet: 2, floral: 2, nutty: 1 },
  tequila: { herbal: 3, citrus: 2, spicy: 2, sweet: 1 },
  mezcal: { smoky: 3, herbal: 3, citrus: 1, fruity: 1 },
  vodka: { sweet: 1, citrus: 1, spicy: 1 },
  other: { sweet: 3, fruity: 1, herbal: 1 },
};

/** The words in a catalog tasting note that point to each family. */
export const CLUES: Record<AromaFamily, RegExp> = {
  citrus: /citrus|lemon|lime|orange|grapefruit/i,
  floral: /flo(wer|ral)|rose|heather|blossom|violet/i,
  fruity: /fruit|apple|pear|banana|cherr|apricot|raisin|plum|peach|fig/i,
  spicy: /spic|pepper|cinnamon|clove|ginger|nutmeg|rye/i,
  woody: /oak|wood|cedar|tobacco|leather/i,
  peaty: /peat|iodine|medicinal|soot|seaweed/i,
  smoky: /smok|char|ember/i,
  sweet: /sweet|honey|caramel|toffee|vanilla|sugar|molasses/i,
  herbal: /herb|juniper|mint|grass|agave|anise|liquorice|gentian/i,
  nutty: /nut(s|ty)|almond|hazelnut|walnut|pecan|marzipan/i,
};

// prettier-ignore
export const DESCRIPTORS: Record<AromaFamily, string[]> = {
  citrus: ["lemon peel", "orange oil", "grapefruit", "lime zest", "marmalade"],
  floral: ["rose petal", "orange blossom", "violet", "elderflower", "honeysuckle"],
  fruity: ["baked apple", "ripe pear", "dried apricot", "raisin", "plum", "peach"],
  spicy: ["black pepper", "cinnamon", "clove", "ginger", "nutmeg"],
  woody: ["toasted oak", "cedar", "old leather", "pencil shavings", "tobacco leaf"],
  peaty: ["damp peat", "iodine", "seaweed", "tarred rope", "wet earth"],
  smoky: ["bonfire smoke", "cold ash", "smoked tea", "embers", "charred wood"],
  sweet: ["vanilla", "toffee", "honey", "brown sugar", "butterscotch", "shortbread"],
  herbal: ["fresh mint", "rosemary", "cut grass", "fennel", "pine needles"],
  nutty: ["toasted almond", "walnut", "marzipan", "hazelnut"],
};

// Each * becomes a descriptor.
export const NOSES = [
  "* straight away, then *.",
  "Shy at first. After ten minutes, * and *.",
  "*, * and a little *.",
  "Mostly *, with * underneath.",
  "A drop of water brings out * and *.",
  "* fills the room before the glass is near.",
  "I keep finding *, and some *.",
];

export const PALATES = [
  "Oily and round. * gives way to *.",
  "Lighter than the nose suggests: *, then *.",
  "* up front, * in the middle.",
  "Soft, with * and a hint of *.",
  "Well balanced between * and *.",
  "Drier than I expected, all * and *.",
  "More *, joined by *.",
];

export const FOND_FINISHES = [
  "Long, with * to the very end.",
  "Fades slowly into *. One that I will replace.",
  "Warm and lingering. * stays in the empty glass.",
  "Clean, with a last flicker of *.",
];

export const COOL_FINISHES = [
  "Short. A little *, and it is gone.",
  "Some heat, then *. Better in a cocktail.",
  "Medium, and a touch too much * for me.",
  "Pleasant *, but I expected more at the price.",
];
