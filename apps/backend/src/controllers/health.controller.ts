import { sql } from "kysely";
import { Refusal } from "@/errors";
import type { Services } from "@/services";

export async function checkHealth({ db }: Services): Promise<void> {
  try {
    await sql`SELECT 1`.execute(db);
  } catch {
    throw new Refusal(503, "unavailable", "The database does not answer.");
  }
}
