import sharp from "sharp";
import { expect } from "vitest";
import { createCatalogMatcher } from "@/recognition/catalog-matcher";
import { startLabelRecognizer } from "@/recognition/label-recognizer";
import { drawLabel } from "../../../../../dev/stand-ins/server/drawn-label";
import { addSpirit } from "../fixtures/spirits";
import { formWith } from "../support/client";
import { blankImage } from "../support/photos";
import { test as base } from "../support/test";

/** The modules of UPC 012345678905. */
const BARS =
  "10100011010011001001001101111010100011011000101010101000010001001001000111010011100101001110101";

const test = base
  .extend(
    "recognizer",
    { scope: "file" },
    async ({ fileDatabase }, { onCleanup }) => {
      const recognizer = await startLabelRecognizer({
        matcher: createCatalogMatcher(fileDatabase.db),
        workers: 1,
      });
      onCleanup(recognizer.close);
      return recognizer;
    },
  )
  .extend("scan", async ({ startApi, recognizer }) => {
    const member = await (await startApi({ recognizer })).member();
    return async (photo: Buffer) => {
      const upload = await member.post(
        "/media",
        formWith("photo", "photo.jpg", photo),
      );
      return (await member.post("/scan/label", { photoUrl: upload.body.url }))
        .body;
    };
  });

function drawBarcode() {
  const pixels = Uint8Array.from(BARS, (bar) => (bar === "1" ? 0 : 255));
  return sharp(pixels, { raw: { width: BARS.length, height: 1, channels: 1 } })
    .resize(BARS.length * 5, 220, { fit: "fill", kernel: "nearest" })
    .extend({
      top: 500,
      bottom: 200,
      left: 150,
      right: 150,
      background: "white",
    })
    .jpeg()
    .toBuffer();
}

function turn(photo: Buffer, degrees: number) {
  return sharp(photo).rotate(degrees, { background: "white" }).toBuffer();
}

test.for([0, 20, 90, 180, 270])(
  "a label turned by %i° opens its bottle",
  async (degrees, { database, scan }) => {
    await addSpirit(database, { name: "Kilbrannan 12 Year Old" });
    const spirit = await addSpirit(database, {
      name: "Kilbrannan 18 Year Old",
    });
    const label = await drawLabel(
      "KILBRANNAN",
      "AGED 18 YEARS",
      "SCOTCH WHISKY",
    );

    const { candidates } = await scan(await turn(label, degrees));

    expect(candidates[0].spirit).toEqual(spirit);
    expect(candidates[0].confidence).toBeGreaterThanOrEqual(0.8);
  },
);

test("a readable label of an unknown bottle gets no candidates and no advice", async ({
  database,
  scan,
}) => {
  await addSpirit(database, { name: "Kilbrannan 18 Year Old" });

  const result = await scan(
    await drawLabel("ZORVATH", "AGED 18 YEARS", "SCOTCH WHISKY"),
  );

  expect(result).toMatchObject({ candidates: [], tooLittleText: false });
});

test.for([
  [600, 800],
  [1, 1],
  [1600, 2],
])(
  "a blank photo of %i by %i pixels has too little text",
  async ([width, height], { scan }) => {
    const result = await scan(
      await blankImage(width, height).jpeg().toBuffer(),
    );

    expect(result).toMatchObject({ candidates: [], tooLittleText: true });
  },
);

test.for([0, 35, 90, 200])(
  "a barcode turned by %i° opens its bottle",
  async (degrees, { database, scan }) => {
    const spirit = await addSpirit(database, {
      barcodes: { "012345678905": 700 },
    });

    const { candidates } = await scan(await turn(await drawBarcode(), degrees));

    expect(candidates).toEqual([{ spirit, confidence: 1, bottleMl: 700 }]);
  },
);
