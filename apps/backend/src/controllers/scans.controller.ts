import { sureCandidate } from "@copita/common/candidates";
import type { List } from "@copita/validators/page";
import type { Position } from "@copita/validators/position";
import type {
  BarcodeScan,
  LabelScan,
  RecentScan,
  ScanChoice,
  ScanMode,
  ScanResult,
} from "@copita/validators/scan";
import { notFound } from "@/errors";
import type { Db, Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { awardBadges } from "./badges.controller";
import {
  guessFromLooseName,
  readBarcode,
  spiritsWithBarcode,
} from "./barcodes.controller";
import { awardLxr } from "./lxr.controller";
import { findOwnPhoto } from "./photos.controller";
import { recordSighting } from "./sightings.controller";
import {
  resolveSpiritId,
  spiritSummaryOf,
  withActiveSpirits,
} from "./spirits.controller";
import { lockUser } from "./users.controller";

const RECENT_SCANS_SHOWN = 50;

type Findings = Omit<ScanResult, "scanId">;

interface Scan extends Partial<Position> {
  userId: string;
  mode: ScanMode;
}

export async function scanBarcode(
  services: Services,
  userId: string,
  { barcode, symbology, ...position }: BarcodeScan,
): Promise<ScanResult> {
  const readings = readBarcode(barcode, symbology);
  const carriers = await spiritsWithBarcode(services.db, userId, readings);
  const isKnown = carriers.length > 0;

  return recordScan(
    services,
    { userId, mode: "barcode", ...position },
    {
      candidates: isKnown
        ? carriers
        : await guessFromLooseName(services, readings),
      unknownBarcode: isKnown ? null : readings[0],
      tooLittleText: false,
    },
  );
}

export async function scanLabel(
  services: Services,
  userId: string,
  { photoUrl, ...position }: LabelScan,
): Promise<ScanResult> {
  const findings = await readLabel(services, userId, photoUrl);
  return recordScan(services, { userId, mode: "label", ...position }, findings);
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

async function readLabel(
  { db, mediaStore, recognizer }: Services,
  userId: string,
  photoUrl: string,
): Promise<Findings> {
  const { originalName } = await findOwnPhoto(db, userId, photoUrl);
  const { matches, barcode, tooLittleText } = await recognizer.recognize({
    bytes: await mediaStore.read(photoUrl),
    originalName,
  });

  const carriers = barcode
    ? await spiritsWithBarcode(db, userId, [barcode])
    : [];
  if (carriers.length > 0)
    return { candidates: carriers, unknownBarcode: null, tooLittleText: false };

  const candidates = (await withActiveSpirits(db, matches)).map(
    ({ spirit, confidence }) => ({ spirit, confidence, bottleMl: null }),
  );
  return { candidates, unknownBarcode: barcode, tooLittleText };
}

function recordScan(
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

async function identify(
  trx: Trx,
  {
    userId,
    scanId,
    ...choice
  }: ScanChoice & { userId: string; scanId: string },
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
