import type { Kind } from "../tables/kinds";
import {
  BRANDY_RULES,
  LIQUEUR_RULES,
  STYLE_RULES,
  type StyleRule,
} from "../tables/styles";
import { withoutCasks } from "./casks";
import { nounOf } from "./families";
import { ageOf } from "./numbers";
import { keySet, type Word } from "./words";

const RULES_BY_NOUN = new Map(
  Object.entries<StyleRule[]>({
    ...STYLE_RULES,
    brandy: BRANDY_RULES,
    liqueur: LIQUEUR_RULES,
  }).map(([noun, rules]) => [
    noun,
    rules.map(([style, ...needs]) => ({ style, needs: needs.map(keySet) })),
  ]),
);

/** A whisky of one of these styles may be named after a flavour, but has none added. */
const UNFLAVOURED_STYLES = [
  "single malt",
  "blended malt",
  "single grain",
  "single pot still",
];

export function styleOf(kind: Kind, name: Word[]): string | null {
  if (kind.style && UNFLAVOURED_STYLES.includes(kind.style)) return kind.style;

  const words = withoutCasks(name);
  const named = RULES_BY_NOUN.get(nounOf(kind))?.find(({ needs }) =>
    needs.every((keys) => words.some(({ key }) => keys.has(key))),
  )?.style;
  if (kind.style === "rye" && named !== "flavoured") return kind.style;
  if (kind.type === "rum" && !named && ageOf(name)) return "aged";
  return named ?? kind.style ?? null;
}
