import { applyMigrations } from "@/migrations";
import { seedReferenceData } from "@/seeds";
import { seedStarterCatalog } from "@/seeds/starter-catalog";
import type { Connection } from "@/schema/connection";

/** Migrates and seeds. Instances that start together take turns. */
export async function prepareDatabase({ db, pool }: Connection): Promise<void> {
  const lockHolder = await pool.connect();
  try {
    await lockHolder.query("SELECT pg_advisory_lock(hashtext('prepare'))");
    await applyMigrations(db);
    await seedReferenceData(db);
    await seedStarterCatalog(db);
  } finally {
    // Closing the connection is what frees the lock.
    lockHolder.release(true);
  }
}
