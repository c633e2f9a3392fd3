import type { BrandGroup } from "./brand";
import { AGAVE } from "./agave";
import { AMERICAN_INDEPENDENTS } from "./american-independents";
import { BRANDY } from "./brandy";
import { KENTUCKY_AND_TENNESSEE } from "./kentucky-and-tennessee";
import { LIQUEURS } from "./liqueurs";
import { RUM } from "./rum";
import { SCOTCH_BLENDS } from "./scotch-blends";
import { SCOTCH_MALTS } from "./scotch-malts";
import { UNITED_STATES } from "./united-states";
import { WHITE_SPIRITS } from "./white-spirits";
import { WORLD_WHISKY } from "./world-whisky";

/** The brands with the most rows in the lists. Model-written. */
export const BRAND_GROUPS: BrandGroup[] = [
  ...AGAVE,
  ...AMERICAN_INDEPENDENTS,
  ...BRANDY,
  ...KENTUCKY_AND_TENNESSEE,
  ...LIQUEURS,
  ...RUM,
  ...SCOTCH_BLENDS,
  ...SCOTCH_MALTS,
  ...UNITED_STATES,
  ...WHITE_SPIRITS,
  ...WORLD_WHISKY,
];
