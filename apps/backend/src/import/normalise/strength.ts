import { isCareless, type Publisher } from "../sources/publishers";
import type { Kind } from "../tables/kinds";
import { keySet, type Word } from "./words";

const STRONGEST_ABV = 96;
const STRONGEST_AGED_ABV = 78;
const USUAL_ABV = 40;
/** No unflavoured whisky, tequila or cognac is this weak. */
const IMPOSSIBLY_WEAK_ABV = 29;

const CASK_STRENGTH = keySet([
  "cask strength",
  "barrel proof",
  "barrel strength",
]);

export function isCaskStrength(words: Word[]): boolean {
  return words.some(({ key }) => CASK_STRENGTH.has(key));
}

/** The listed strength, or null where it cannot be right. */
export function believableAbv(
  abvPct: number | null,
  {
    publisher,
    words,
    kind,
    style,
  }: { publisher: Publisher; words: Word[]; kind: Kind; style: string | null },
): number | null {
  if (abvPct === null || abvPct > STRONGEST_ABV) return null;
  if (abvPct <= USUAL_ABV && isCaskStrength(words)) return null;
  if (
    kind.type === "other" &&
    !["armagnac", "calvados", "grappa", "pisco"].includes(style ?? "")
  )
    return abvPct;
  if (
    abvPct > STRONGEST_AGED_ABV &&
    kind.type !== "vodka" &&
    kind.type !== "rum"
  )
    return null;

  const isPlain = ![
    "flavoured",
    "coconut",
    "sloe",
    "citrus",
    "vanilla",
  ].includes(style ?? "");
  return isPlain && abvPct < IMPOSSIBLY_WEAK_ABV && isCareless(publisher)
    ? null
    : abvPct;
}
