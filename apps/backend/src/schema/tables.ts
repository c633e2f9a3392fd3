import type { Kysely, Transaction } from "kysely";
import type { AccountTables } from "./accounts";
import type { CatalogRevisionTables } from "./catalog-revision";
import type { CatalogSourceTables } from "./catalog-sources";
import type { CellarTables } from "./cellar";
import type { CellarImportTables } from "./cellar-imports";
import type { CocktailTables } from "./cocktails";
import type { CodeTables } from "./codes";
import type { GiftTables } from "./gifts";
import type { ModerationTables } from "./moderation";
import type { NearbyTables } from "./nearby";
import type { ReviewTables } from "./reviews";
import type { RewardTables } from "./rewards";
import type { ScanTables } from "./scans";
import type { SearchTables } from "./search";
import type { SpiritTables } from "./spirits";

export interface Tables
  extends
    AccountTables,
    CatalogRevisionTables,
    CatalogSourceTables,
    CellarImportTables,
    CellarTables,
    CocktailTables,
    CodeTables,
    GiftTables,
    ModerationTables,
    NearbyTables,
    ReviewTables,
    RewardTables,
    ScanTables,
    SearchTables,
    SpiritTables {}

export type Db = Kysely<Tables>;

/** Asked for by steps that are only right as part of a larger write. */
export type Trx = Transaction<Tables>;
