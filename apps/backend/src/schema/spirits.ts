import type { Aroma } from "@copita/validators/aroma";
import type { SpiritFacts, SpiritStatus } from "@copita/validators/spirit";
import type { Generated } from "kysely";
import type { InstantDefaultingToNow } from "./columns";

interface SpiritsTable extends SpiritFacts {
  id: Generated<string>;
  imageUrl: string | null;
  officialNotes: string | null;
  /** How well known the bottle is, from 0 to 100. */
  popularity: Generated<number>;
  searchText: string;
  /** A tsvector; see search/search-columns.ts. */
  searchTerms: Generated<string>;
  /** The columns that a moderator has set, which imports leave alone. */
  editedFields: Generated<string[]>;
  ratingAvg: number | null;
  ratingCount: Generated<number>;
  /** How many reviews give one star, two stars and so on. */
  ratingSpread: Generated<number[]>;
  communityAroma: Generated<Aroma>;
  status: Generated<SpiritStatus>;
  /** Always a spirit that is not itself merged. */
  mergedIntoId: string | null;
  /** The only member who sees the spirit while it is pending. */
  ownerId: string | null;
  createdAt: InstantDefaultingToNow;
}

export interface SpiritTables {
  spirits: SpiritsTable;
  barcodes: { barcode: string; spiritId: string; bottleMl: number | null };
}
