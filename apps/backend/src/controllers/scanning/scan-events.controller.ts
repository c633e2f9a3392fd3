import { sureCandidate } from "@copita/common/candidates";
import type { List } from "@copita/validators/page";
import type { Position } from "@copita/validators/position";
import type {
  RecentScan,
  ScanChoice,
  ScanMode,
  ScanResult,
} from "@copita/validators/scan";
import { notFound } from "@/errors";
import type { Db, Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { awardBadges } from "@/controllers/rewards/badges.controller";
import { awardLxr } from "@/controllers/rewards/lxr.controller";
import { recordSighting } from "@/controllers/nearby/sightings.controller";
import {
  resolveSpiritId,
  spiritSummaryOf,
} from "@/controllers/catalog/spirits.controller";
import { lockUser } from "@/controllers/accounts/users.controller";

const RECENT_SCANS_SHOWN = 50;

export type Findings = Omit<ScanResult, "scanId">;

interface Scan extends Partial<Position> {
  userId: string;
  mode: ScanMode;
}

interface Identification extends ScanChoice {
  userId: string;
  scanId: string;
}

export function recordScan(
  { db, now }: Services,
  { userId, mode, ...position }: Scan,
  findings: Findings,
): Promise<ScanResult> {
  return db.transaction().execute(async (trx) => {
    const { id: scanId } = await trx
      .insertInto("scanEvents")
      .values({
        userId,
        mode,
        confidence: findings.candidates[0]?.confidence,
        createdAt: now(),
      })
      .returning("id")
      .executeTakeFirstOrThrow();

    const sure = sureCandidate(findings.candidates);
    if (sure)
      await identify(
        trx,
        { userId, scanId, spiritId: sure.spirit.id, ...position },
        now(),
      );
    return { scanId, ...findings };
  });
}

/** The member says which bottle a scan showed. Choosing again corrects it and earns nothing more. */
export async function chooseScannedSpirit(
  { db, now }: Services,
  userId: string,
  scanId: string,
  choice: ScanChoice,
): Promise<void> {
  await db
    .transaction()
    .execute((trx) => identify(trx, { userId, scanId, ...choice }, now()));
}

/** The latest scan of each spirit that the member identified. */
export async function listRecentScans(
  db: Db,
  userId: string,
): Promise<List<RecentScan>> {
  const latestPerSpirit = db
    .selectFrom("scanEvents")
    .distinctOn("spiritId")
    .selectAll()
    .where("userId", "=", userId)
    .where("spiritId", "is not", null)
    .orderBy("spiritId")
    .orderBy("createdAt", "desc");
  const items = await db
    .selectFrom(latestPerSpirit.as("scans"))
    .select([
      "id",
      "mode",
      "createdAt",
      spiritSummaryOf("scans.spiritId").as("spirit"),
    ])
    .orderBy("createdAt", "desc")
    .limit(RECENT_SCANS_SHOWN)
    .execute();
  return { items };
}

async function identify(
  trx: Trx,
  { userId, scanId, ...choice }: Identification,
  now: Date,
): Promise<void> {
  const spiritId = await resolveSpiritId(trx, choice.spiritId, userId);
  await lockUser(trx, userId);
  await trx
    .updateTable("scanEvents")
    .set({ spiritId })
    .where("id", "=", scanId)
    .where("userId", "=", userId)
    .returning("id")
    .executeTakeFirstOrThrow(() => notFound("scan"));

  await awardLxr(trx, { userId, reason: "scan", sourceId: scanId }, now);
  await awardBadges(trx, userId, ["spiritsScanned"]);
  await recordSighting(
    trx,
    { ...choice, userId, spiritId, sourceId: scanId },
    now,
  );
}
