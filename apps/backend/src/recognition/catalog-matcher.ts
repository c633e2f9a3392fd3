import { foldText } from "@copita/common/fold";
import type { Db } from "@/schema/tables";

export interface SpiritMatch {
  spiritId: string;
  confidence: number;
}

export interface CatalogMatcher {
  /** For each typed name, at most five active spirits, best first. */
  matchNames(names: string[]): Promise<SpiritMatch[][]>;
}

export function createCatalogMatcher(db: Db): CatalogMatcher {
  return {
    async matchNames(names) {
      const spirits = await db
        .selectFrom("spirits")
        .select(["id", "name"])
        .where("status", "=", "active")
        .execute();
      return names.map((name) =>
        spirits
          .filter((spirit) => foldText(spirit.name) === foldText(name))
          .map(({ id }) => ({ spiritId: id, confidence: 1 })),
      );
    },
  };
}
