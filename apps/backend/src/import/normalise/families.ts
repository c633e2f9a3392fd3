import type { Kind } from "../tables/kinds";

/** Lists often shelve the kinds on the left under the wider ones on the right. */
const FAMILIES: Partial<Record<string, string>> = {
  bourbon: "whisky",
  mezcal: "tequila",
  "agave spirit": "tequila",
  cachaça: "rum",
  genever: "gin",
  cognac: "brandy",
  armagnac: "brandy",
  calvados: "brandy",
  grappa: "brandy",
  pisco: "brandy",
  "apple brandy": "brandy",
  "fruit brandy": "brandy",
};

/** "bourbon", "gin", "armagnac" or "liqueur". It is "other" only when nothing is known. */
export function nounOf({ type, style }: Kind): string {
  return type === "other" ? (style ?? type) : type;
}

export function familyOf(kind: Kind): string {
  return FAMILIES[nounOf(kind)] ?? nounOf(kind);
}

/** Whether it says more than its family does, as rye does of whisky. */
export function isSpecific(kind: Kind): boolean {
  return (kind.style ?? kind.type) !== familyOf(kind);
}
