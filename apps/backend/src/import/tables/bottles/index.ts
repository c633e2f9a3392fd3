import { NAMES_A } from "./names-a";
import { NAMES_B } from "./names-b";
import { NAMES_C } from "./names-c";
import { NAMES_D_TO_F } from "./names-d-to-f";
import { NAMES_G_TO_I } from "./names-g-to-i";
import { NAMES_J_TO_L } from "./names-j-to-l";
import { NAMES_M_TO_O } from "./names-m-to-o";
import { NAMES_P_TO_R } from "./names-p-to-r";
import { NAMES_S } from "./names-s";
import { NAMES_T_TO_Z } from "./names-t-to-z";

/**
 * What no rule can settle, one bottle a line: its proper name | what lists also call it. Model-written.
 * A bottle here is always kept, and is never joined to another line's.
 */
export const BOTTLE_NAMES: string[][] = [
  NAMES_A,
  NAMES_B,
  NAMES_C,
  NAMES_D_TO_F,
  NAMES_G_TO_I,
  NAMES_J_TO_L,
  NAMES_M_TO_O,
  NAMES_P_TO_R,
  NAMES_S,
  NAMES_T_TO_Z,
]
  .flatMap((table) => table.trim().split("\n"))
  .map((line) => line.split(" | "));
