import { sureCandidate } from "@copita/common/candidates";
import { expect } from "vitest";
import { addSpirit } from "../fixtures/spirits";
import { test } from "../support/test";
import { importFile, rowsOf } from "./files";

const BARCODE = "012345678905";

test("a name as a collector types it is matched", async ({ api, member }) => {
  const spirit = await addSpirit(api, { name: "Glen Test 12 Year Old" });

  const [row] = await rowsOf(member, "Name\nglen test 12yo");

  expect(sureCandidate(row.candidates)).toMatchObject({ spirit });
});

test("a name that fits two bottles offers both", async ({ api, member }) => {
  await addSpirit(api, { name: "Glen Test 12 Year Old" });
  await addSpirit(api, { name: "Glen Test 18 Year Old" });

  const [{ candidates }] = await rowsOf(member, "Name\nGlen Test");

  expect(candidates).toHaveLength(2);
  expect(sureCandidate(candidates)).toBeUndefined();
});

test("a bottle that does not carry its distillery's name is offered first", async ({
  api,
  member,
}) => {
  const spirit = await addSpirit(api, { name: "Heron Rare" });

  const [row] = await rowsOf(
    member,
    "Distillery,Name\nBison Creek Works,Heron Rare",
  );

  expect(row.candidates[0]).toMatchObject({ spirit });
});

test("a barcode that lost its first zero gives the spirit and its size", async ({
  api,
  member,
}) => {
  const spirit = await addSpirit(api, { barcodes: { [BARCODE]: 1000 } });

  const [row] = await rowsOf(
    member,
    `Name,UPC\nThe big one,${Number(BARCODE)}`,
  );

  expect(row).toMatchObject({
    bottleMl: 1000,
    candidates: [{ spirit, confidence: 1 }],
  });
});

test("a barcode and a name that disagree are left to the member", async ({
  api,
  member,
}) => {
  await addSpirit(api, { barcodes: { [BARCODE]: 700 } });
  await addSpirit(api, { name: "Heron Rare" });

  const [{ candidates }] = await rowsOf(
    member,
    `Name,UPC\nHeron Rare,${BARCODE}`,
  );

  expect(candidates).toHaveLength(2);
  expect(sureCandidate(candidates)).toBeUndefined();
});

test("an exported row that was renamed goes by its name and not its id", async ({
  api,
  member,
}) => {
  const copied = await addSpirit(api);
  const spirit = await addSpirit(api, { name: "Heron Rare" });

  const [row] = await rowsOf(member, `Name,Copita id\nHeron Rare,${copied.id}`);

  expect(row.candidates).toMatchObject([{ spirit }]);
});

test("another member's private spirit is never offered", async ({
  api,
  member,
}) => {
  await importFile(await api.member(), "Name\nUncle's Plum");

  expect(await rowsOf(member, "Name\nUncle's Plum")).toMatchObject([
    { candidates: [] },
  ]);
});
