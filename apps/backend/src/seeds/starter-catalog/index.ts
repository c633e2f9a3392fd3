import type { Db } from "@/schema/tables";

export async function seedStarterCatalog(db: Db): Promise<void> {
  void db;
}
