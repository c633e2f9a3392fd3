import { expect } from "vitest";
import { addSpirit } from "../fixtures/spirits";
import type { Client } from "../support/client";
import { uploadPhoto } from "../support/photos";
import { test } from "../support/test";

async function scan(member: Client, fileName: string) {
  return (
    await member.post("/scan/label", {
      photoUrl: await uploadPhoto(member, fileName),
    })
  ).body;
}

test("one sure match earns its LXR at once", async ({ api, member }) => {
  await addSpirit(api);

  await scan(member, "glen-test.jpg");

  expect((await member.get("/me")).body.lxr).toBe(5);
});

test("several candidates earn nothing until the member chooses", async ({
  api,
  member,
}) => {
  await addSpirit(api, { name: "Glen Test 12 Year Old" });
  await addSpirit(api, { name: "Glen Test 18 Year Old" });

  const { candidates } = await scan(member, "glen-test.jpg");

  expect(candidates).toHaveLength(2);
  expect((await member.get("/me")).body.lxr).toBe(0);
});

test("a known barcode in the photo wins over the label's text", async ({
  startApi,
  database,
}) => {
  const byText = await addSpirit(database, { name: "Glen Test 12 Year Old" });
  const byBarcode = await addSpirit(database, {
    name: "Glen Test 18 Year Old",
    barcodes: { "012345678905": 700 },
  });
  const recognition = {
    matches: [{ spiritId: byText.id, confidence: 0.9 }],
    barcode: "00012345678905",
    tooLittleText: false,
  };
  const api = await startApi({
    recognizer: { recognize: async () => recognition },
  });

  const { candidates } = await scan(await api.member(), "photo.jpg");

  expect(candidates).toEqual([
    { spirit: byBarcode, confidence: 1, bottleMl: 700 },
  ]);
});

test("an unknown barcode in the photo comes back, so that it can be suggested", async ({
  member,
}) => {
  expect((await scan(member, "00012345678905.jpg")).unknownBarcode).toBe(
    "00012345678905",
  );
});

test("another member's photo cannot be scanned", async ({ api, member }) => {
  const photoUrl = await uploadPhoto(await api.member());

  expect((await member.post("/scan/label", { photoUrl })).status).toBe(404);
});

test("an address that is not one of our uploads is refused", async ({
  api,
  member,
}) => {
  expect(
    (await member.post("/scan/label", { photoUrl: `${api.url}/health` }))
      .status,
  ).toBe(400);
});
