import { AROMA_FAMILIES } from "@copita/validators/aroma";
import type { SpiritSummary } from "@copita/validators/spirit";
import { sql } from "kysely";
import { SPIRIT_SUMMARY_COLUMNS } from "./spirits.controller";

const CONSIDERED = 24;
const SHOWN = 4;

// One key, as in the index. Given two conditions, PostgreSQL expects few rows and sorts the whole style.
const BEST_KNOWN_OF_ITS_STYLE = sql`
  SELECT * FROM spirits
  WHERE status = 'active' AND id <> viewed.id
    AND type || coalesce(style, '') = viewed.type || coalesce(viewed.style, '')
  ORDER BY popularity DESC
  LIMIT ${sql.lit(CONSIDERED)}`;

const AROMA_DISTANCE = sql.raw(
  AROMA_FAMILIES.map(
    (family) => `abs(spirits."${family}Aroma" - viewed."${family}Aroma")`,
  ).join(" + "),
);

/** For a row of `spirits`: well-known bottles of its style, the closest in aroma and then in origin. */
export const SIMILAR_SPIRITS = sql<SpiritSummary[]>`(
  WITH viewed AS (SELECT spirits.*)
  SELECT coalesce(json_agg(closest), '[]') FROM (
    SELECT ${sql.join(SPIRIT_SUMMARY_COLUMNS.map((column) => sql.ref(column)))}
    FROM viewed, LATERAL (${BEST_KNOWN_OF_ITS_STYLE}) AS spirits
    ORDER BY
      CASE WHEN '{}' NOT IN (spirits."communityAroma", viewed."communityAroma") THEN ${AROMA_DISTANCE} END,
      (spirits.region = viewed.region) IS NOT TRUE,
      (spirits.country = viewed.country) IS NOT TRUE,
      spirits.popularity DESC
    LIMIT ${sql.lit(SHOWN)}
  ) AS closest
)`;
