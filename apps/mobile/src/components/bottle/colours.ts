import type { SpiritFacts, SpiritType } from "@copita/validators/spirit";

export const GLASS = "#A79C8C66";
export const LABEL_PAPER = "#FCF6E8";
export const LABEL_INK = "#221A12";

const CLEAR = "#BFDAD8";
const STRAW = "#DDAE4A";
const AMBER = "#B9651B";
const COPPER = "#A04A12";
const MAHOGANY = "#753412";

const LIQUID_BY_TYPE: Record<SpiritType, string> = {
  whisky: AMBER,
  bourbon: COPPER,
  rum: COPPER,
  gin: CLEAR,
  cognac: COPPER,
  tequila: CLEAR,
  mezcal: CLEAR,
  vodka: CLEAR,
  other: STRAW,
};

const STYLES_BY_LIQUID: [string, string[]][] = [
  [
    CLEAR,
    [
      "white",
      "agricole",
      "coconut",
      "overproof",
      "triple sec",
      "maraschino",
      "sambuca",
      "grappa",
      "pisco",
      "cachaça",
      "genever",
      "fruit brandy",
      "anise spirit",
      "agave spirit",
      "baijiu",
      "shochu",
      "soju",
      "moonshine",
      "neutral spirit",
    ],
  ],
  [STRAW, ["reposado", "gold", "single grain", "blended", "corn"]],
  [
    AMBER,
    [
      "añejo",
      "VS",
      "brandy",
      "armagnac",
      "calvados",
      "apple brandy",
      "orange curaçao",
      "whisky liqueur",
    ],
  ],
  [
    MAHOGANY,
    [
      "dark",
      "extra añejo",
      "XO",
      "amaro",
      "fernet",
      "amaretto",
      "nut liqueur",
      "coffee liqueur",
      "crème de cacao",
      "bitters",
    ],
  ],
  [
    "#B3262B",
    ["red bitter", "cherry liqueur", "raspberry liqueur", "fruit liqueur"],
  ],
  [
    "#E8702A",
    ["aperitivo", "apricot liqueur", "peach liqueur", "passion fruit liqueur"],
  ],
  [
    "#7A2B52",
    ["sloe", "crème de cassis", "blackberry liqueur", "crème de violette"],
  ],
  ["#7FA845", ["absinthe", "melon liqueur", "crème de menthe"]],
  ["#2F7FC1", ["blue curaçao"]],
  ["#D9BF9A", ["cream liqueur"]],
];
const LIQUID_BY_STYLE = new Map(
  STYLES_BY_LIQUID.flatMap(([liquid, styles]) =>
    styles.map((style) => [style, liquid]),
  ),
);

const FOREST = "#2E4B3A";
const TRIMS = [FOREST, "#8E1F1F", "#2F4368", "#B08A2E", "#5A3A22"];

export function liquidColour({
  type,
  style,
}: Pick<SpiritFacts, "type" | "style">): string {
  return LIQUID_BY_STYLE.get(style ?? "") ?? LIQUID_BY_TYPE[type];
}

/** The colour of the cap and the label's band. It follows the name's first word, so a brand's bottles match. */
export function trimColour(name: string): string {
  const [brand = ""] = name.split(" ");
  const sum = [...brand].reduce(
    (total, letter) => total + letter.charCodeAt(0),
    0,
  );
  return TRIMS[sum % TRIMS.length] ?? FOREST;
}
