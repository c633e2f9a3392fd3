import { sql } from "kysely";
import type { Db } from "@/schema/tables";

interface ForeignKey {
  table: string;
  /** Such as `reviews.userId`. */
  column: string;
  onDelete: "CASCADE" | "SET NULL" | "NO ACTION";
}

export async function foreignKeysTo(db: Db, target: string) {
  const { rows } = await sql<ForeignKey>`
    SELECT relname AS table, relname || '.' || attname AS column,
      CASE confdeltype WHEN 'c' THEN 'CASCADE' WHEN 'n' THEN 'SET NULL' ELSE 'NO ACTION' END AS "onDelete"
    FROM pg_constraint
    JOIN pg_class ON pg_class.oid = conrelid
    JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
    WHERE confrelid = quote_ident(${target})::regclass
  `.execute(db);
  return rows;
}
