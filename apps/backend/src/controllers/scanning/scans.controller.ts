import type {
  BarcodeScan,
  LabelScan,
  ScanResult,
} from "@copita/validators/scan";
import type { Services } from "@/services";
import {
  guessFromLooseName,
  readBarcode,
  spiritsWithBarcode,
} from "./barcodes.controller";
import { findOwnPhoto } from "@/controllers/photos/photos.controller";
import { type Findings, recordScan } from "./scan-events.controller";
import { withActiveSpirits } from "@/controllers/catalog/spirits.controller";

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
