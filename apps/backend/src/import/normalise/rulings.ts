import { BOTTLE_NAMES } from "../tables/bottles";
import { BOTTLE_KINDS } from "../tables/bottles/kinds";
import { LEFT_OUT } from "../tables/bottles/left-out";
import type { Kind } from "../tables/kinds";
import { list } from "../tables/list";
import type { Brand } from "./brands";
import { tidyName } from "./tidy";
import { keyOf, keySet, textOf, type Word } from "./words";

/** What the bottle tables say of a name. It outranks every rule. */
export interface Ruling {
  properName: string | null;
  kind: Kind | null;
  isLeftOut: boolean;
}

const PROPER_NAMES = new Map(
  BOTTLE_NAMES.flatMap((names) =>
    names.map((name) => [keyOf(name), names[0]] as const),
  ),
);
const KINDS = new Map(
  BOTTLE_KINDS.flatMap(([kind, names]) =>
    list(names).map((name) => [keyOf(name), kind] as const),
  ),
);
const LEFT_OUT_NAMES = keySet(LEFT_OUT);

export function rulingOn(words: Word[], brand: Brand | null): Ruling {
  const name = keyOf(textOf(tidyName(words, brand)));
  return {
    properName: PROPER_NAMES.get(name) ?? null,
    kind: KINDS.get(name) ?? null,
    isLeftOut: LEFT_OUT_NAMES.has(name),
  };
}
