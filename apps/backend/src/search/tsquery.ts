// Search words hold only letters and numbers, so none can be read as an operator.
import { type RawBuilder, type SqlBool, sql } from "kysely";

export function startOf(word: string): string {
  return `${word}:*`;
}

export function allOf(queries: string[]): string {
  return `(${queries.join(" & ")})`;
}

export function anyOf(queries: string[]): string {
  return `(${queries.join(" | ")})`;
}

export function hasTerms(query: string): RawBuilder<SqlBool> {
  return sql`("searchTerms" @@ ${query}::tsquery)`;
}
