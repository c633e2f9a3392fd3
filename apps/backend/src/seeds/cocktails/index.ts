import type { Db } from "@/schema/tables";

export async function seedCocktails(db: Db): Promise<void> {
  void db;
}
