import iconv from "iconv-lite";
import { expect } from "vitest";
import { blankImage } from "../support/photos";
import { test } from "../support/test";
import { rowsOf, upload, workbookOf } from "./files";

const CLEAN =
  "Name,Size,Price\nAñejo Test,700,54.9\nMiller’s Test,1000,1234.5\n";
const SEMICOLONS =
  "Name;Size;Price\nAñejo Test;0,7 l;54,90 €\nMiller’s Test;1 l;€ 1.234,50\n";
const BOTTLES = [
  { name: "Añejo Test", bottleMl: 700, price: 54.9 },
  { name: "Miller’s Test", bottleMl: 1000, price: 1234.5 },
];

const SAVED_FORMS = {
  commas: CLEAN,
  "semicolons and decimal commas": SEMICOLONS,
  tabs: CLEAN.replaceAll(",", "\t"),
  "a byte-order mark": `\uFEFF${CLEAN}`,
  "mixed line ends": CLEAN.replace("\n", "\r\n"),
  "Windows-1252": iconv.encode(SEMICOLONS, "windows-1252"),
  "UTF-16": iconv.encode(CLEAN.replaceAll(",", "\t"), "utf-16"),
  "accents as separate characters": CLEAN.normalize("NFD"),
  "a sep= line": `sep=;\n${SEMICOLONS}`,
  "titles above the headings": `My whisky, rum, and gin\nSpring, 2025\n\n${SEMICOLONS}`,
  "empty rows": CLEAN.replaceAll("\n", "\n,,\n\n"),
  "100,000 empty rows at the end": CLEAN + ",,\n".repeat(100_000),
  "a row of totals": `${CLEAN}-----\nTotal,,1289.4\n`,
  "repeated headings": CLEAN.replace("Miller", "Name,Size,Price\nMiller"),
  "other headings in another order":
    "PAID,Shop,Volume (cl),bottle\n54.9,A,70,Añejo Test\n1234.5,B,100,Miller’s Test",
  "an xlsx workbook": workbookOf({
    Bottles: {
      ...{ A1: "Name", B1: "Size", C1: "Price" },
      ...{ A2: "Añejo Test", B2: 0.7, C2: 54.9 },
      ...{ A3: "Miller’s Test", B3: 1, C3: 1234.5 },
    },
  }),
};

test.for(Object.keys(SAVED_FORMS))(
  "a list saved with %s reads the same",
  async (form, { member }) => {
    expect(await rowsOf(member, SAVED_FORMS[form])).toMatchObject(BOTTLES);
  },
);

test("a list with no headings loses no row", async ({ member }) => {
  const rows = await rowsOf(member, "Glen Test,Whisky,700\nRon Test,Rum,700");

  expect(rows).toMatchObject([{ name: "Glen Test" }, { name: "Ron Test" }]);
});

test("the member can say what each column holds", async ({ member }) => {
  const rows = await rowsOf(member, "Name,Dram,Held\nSam,Glen Test,2", {
    roles: "ignored,name,quantity",
  });

  expect(rows).toMatchObject([{ name: "Glen Test", quantity: 2 }]);
});

test("a bottle's number is not taken for its name", async ({ member }) => {
  expect(await rowsOf(member, "Bottle #,Whisky\n17,Glen Test")).toMatchObject([
    { name: "Glen Test" },
  ]);
});

test("a file that is not Unicode says that its accents are a guess", async ({
  member,
}) => {
  const { body } = await upload(member, iconv.encode(CLEAN, "macintosh"));

  expect(body.hasGuessedAccents).toBe(true);
});

test("a name with a lost letter is an error on its row", async ({ member }) => {
  const [row] = await rowsOf(member, "Name\nA\uFFFDejo Test");

  expect(row.error).toMatch(/^Row 2: Name has an unreadable letter/);
});

test("a stray separator is an error on its row", async ({ member }) => {
  const [row] = await rowsOf(member, "Name,Price\nGlen Test,54,90");

  expect(row.error).toMatch(/^Row 2: It has more cells/);
});

test("an unclosed quotation is refused with its row", async ({ member }) => {
  const { body } = await upload(member, 'Name\nGlen Test\n"Ron Test\nGin Test');

  expect(body.message).toMatch(/^Row 3 has a quotation mark/);
});

test("a workbook's date cell is read as its day", async ({ member }) => {
  const cells = {
    A1: "Name",
    B1: "Bought",
    A2: "Glen Test",
    B2: { day: 45750 },
  };

  expect(await rowsOf(member, workbookOf({ Bottles: cells }))).toMatchObject([
    { purchaseDate: "2025-04-03" },
  ]);
});

const THREE_SHEETS = workbookOf({
  Cover: { A1: "My collection" },
  Whisky: { A1: "Name", A2: "Glen Test" },
  Rum: { A1: "Name", A2: "Ron Test" },
});

test("a workbook opens at its first sheet with headings, and lists the others", async ({
  member,
}) => {
  expect((await upload(member, THREE_SHEETS)).body).toMatchObject({
    sheet: "Whisky",
    sheets: ["Cover", "Whisky", "Rum"],
  });
});

test("the member can choose another sheet", async ({ member }) => {
  expect(await rowsOf(member, THREE_SHEETS, { sheet: "Rum" })).toMatchObject([
    { name: "Ron Test" },
  ]);
});

test("10,000 rows are read", async ({ member }) => {
  expect(
    await rowsOf(member, `Name\n${"Glen Test\n".repeat(10_000)}`),
  ).toHaveLength(10_000);
});

test("a formula's error is named, not read as an empty cell", async ({
  member,
}) => {
  const workbook = workbookOf({
    Bottles: {
      A1: "Name",
      B1: "Level",
      A2: "Glen Test",
      B2: { error: "#DIV/0!" },
    },
  });

  expect(await rowsOf(member, workbook)).toMatchObject([
    { error: expect.stringContaining("#DIV/0!") },
  ]);
});

const TOO_LARGE = {
  "a million rows": `Name\n${"Gin\n".repeat(1_000_000)}`,
  "10,001 rows": `Name\n${"Glen Test\n".repeat(10_001)}`,
  "a list that goes on after 100,000 empty rows": `Name\nGlen Test${"\n".repeat(100_000)}Ron Test`,
  "a workbook that unpacks to over 5 MB": workbookOf({
    Bottles: { A1: "x".repeat(6_000_000) },
  }),
  "a workbook with a cell in its far corner": workbookOf({
    Bottles: { A1: "Name", XFD1048576: 1 },
  }),
};

test.for(Object.keys(TOO_LARGE))(
  "%s is too large",
  async (kind, { member }) => {
    expect(await upload(member, TOO_LARGE[kind])).toMatchObject({
      status: 413,
      body: { reason: "too_large" },
    });
  },
);

test.for(["", "Name,Size\n"])(
  "the file %j has no bottles",
  async (content, { member }) => {
    expect((await upload(member, content)).body.message).toBe(
      "This file has no bottles in it.",
    );
  },
);

test("a file that is no spreadsheet is refused", async ({ member }) => {
  const { body } = await upload(member, await blankImage().png().toBuffer());

  expect(body.message).toMatch(/^We can't read this kind of file/);
});
