import type { Db } from "@/schema/tables";

export async function seedBadges(db: Db): Promise<void> {
  void db;
}
