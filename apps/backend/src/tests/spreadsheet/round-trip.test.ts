import { toCsv } from "@copita/common/spreadsheet/export-format";
import fc from "fast-check";
import Papa from "papaparse";
import { expect } from "vitest";
import { addCellarItem } from "../fixtures/cellar";
import { addSpirit } from "../fixtures/spirits";
import { test } from "../support/test";
import { cellarOf, importFile, rowsOf } from "./files";

const KINDS_OF_BOTTLE = [
  {},
  {},
  { list: "wishlist", note: "If under 60" },
  { state: "open" },
  { remainingMl: 1, pourMl: 25 },
  { remainingMl: 0 },
  { bottleMl: 50, price: 0 },
  { bottleMl: 1750, price: 1234.5, purchaseDate: "2025-04-03", shelf: "-1" },
  { note: 'Smoke, "tar"\nand salt; lovely' },
  { note: "=1+1", shelf: "n/a" },
];

/** 150 bottles of 15 spirits, of which two share a name and one is private. */
async function stockCellar(api, member) {
  const spirits = [
    ...Array.from({ length: 12 }, (_, age) => ({
      name: `Glen Test ${age + 10}`,
    })),
    { name: "Añejo Test", abvPct: 40 },
    { name: "Añejo Test", abvPct: 46.3 },
    {
      name: "Glen Test 12yo",
      type: "other",
      status: "pending",
      ownerId: member.id,
    },
  ];
  for (const fields of spirits) {
    const { id: spiritId } = await addSpirit(api, fields);
    for (const kind of KINDS_OF_BOTTLE)
      await addCellarItem(api, { userId: member.id, spiritId, ...kind });
  }
  return cellarOf(member);
}

/** Without what differs between accounts, in a fixed order. */
function contentsOf(items) {
  return items
    .map(({ id, userId, spiritId, addedAt, spirit, ...fields }) => {
      const { name, type, abvPct, status } = spirit;
      return JSON.stringify({ name, type, abvPct, status, ...fields });
    })
    .sort();
}

test("150 exported bottles, imported twice into a fresh account, are the same 150", async ({
  api,
  member,
}) => {
  const items = await stockCellar(api, member);
  const newcomer = await api.member();

  await importFile(newcomer, toCsv(items));
  await importFile(newcomer, toCsv(items));

  expect(items).toHaveLength(150);
  expect(contentsOf(await cellarOf(newcomer))).toEqual(contentsOf(items));
});

test("importing an export into its own account changes nothing", async ({
  api,
  member,
}) => {
  const items = await stockCellar(api, member);

  expect(await importFile(member, toCsv(items))).toMatchObject({
    addedCount: 0,
  });
  expect(await cellarOf(member)).toEqual(items);
});

test.for(["=1+1", "+44 20", "-1", "@home"])(
  "the note %j is exported as text",
  async (note, { api, member }) => {
    const item = await addCellarItem(api, { userId: member.id, note });

    expect(Papa.parse(toCsv([item]), { header: true }).data[0].Note).toBe(
      `'${note}`,
    );
  },
);

test("any note comes back as it was", async ({ api, member }) => {
  const item = await addCellarItem(api, { userId: member.id });
  const pieces = fc.constantFrom(..."=+-@'\",;\t\n aé🥃");
  const notes = fc
    .sample(fc.string({ unit: pieces }), { seed: 1, numRuns: 500 })
    .map((note) => note.trim() || null);

  const rows = await rowsOf(
    member,
    toCsv(notes.map((note) => ({ ...item, note }))),
  );

  expect(rows.map(({ note }) => note)).toEqual(notes);
});
