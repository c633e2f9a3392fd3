import { newImportSchema } from "@copita/validators/cellar-import";
import fc from "fast-check";
import { expect, test } from "vitest";
import { cluesIn } from "@/spreadsheet/clues";
import { habitsOf } from "@/spreadsheet/habits";
import { readRow } from "@/spreadsheet/read-row";
import { cellsByRole } from "@/spreadsheet/row-cells";
import { findTable } from "@/spreadsheet/table";

function readSheet(sheet: string[][], dateOrder?) {
  const { columns, rows } = findTable(sheet);
  const habits = habitsOf(columns, dateOrder);
  return rows.map((row) => {
    const { name } = cluesIn(cellsByRole(columns, row.cells));
    return readRow(row, { columns, habits, name, usualMl: 700 });
  });
}

/** The first row of a sheet that has these cells under `heading`. */
function readFirst(heading: string, cells: string[], dateOrder?) {
  const rows = cells.map((cell) => ["Glen Test", cell]);
  return readSheet([["Name", heading], ...rows], dateOrder)[0];
}

test.for([
  ["70 cl", 700],
  ["0,7 l", 700],
  ["0.7", 700],
  ["70", 700],
  ["750", 750],
  ["1.75L", 1750],
  ["1,750 ml", 1750],
  ["1.000", 1000],
  ["25.4 fl oz", 751],
  ["Magnum", 1500],
  ["", 700],
])("the size %j is %i ml", ([cell, bottleMl]) => {
  expect(readFirst("Size", [cell])).toMatchObject({ bottleMl });
});

test.for([
  ["Size", ["50", "70"], 500],
  ["Size", ["50", "700"], 50],
  ["Size (cl)", ["50"], 500],
  ["size_ml", ["50"], 50],
])("under %j, the first of %j is %i ml", ([heading, cells, bottleMl]) => {
  expect(readFirst(heading, cells)).toMatchObject({ bottleMl });
});

test("a size in the name counts where the row has no other", () => {
  expect(readSheet([["Name"], ["Glen Test (20cl)"]])).toMatchObject([
    { bottleMl: 200 },
  ]);
});

test.for([
  ["75%", "open", 525],
  ["75", "open", 525],
  ["0.75", "open", 525],
  ["3/4", "open", 525],
  ["¾ full", "open", 525],
  ["half", "open", 350],
  ["35 cl", "open", 350],
  ["open", "open", 700],
  ["Sealed", "sealed", 700],
  ["100%", "sealed", 700],
  ["0", "finished", 0],
  ["empty", "finished", 0],
])("the level %j is %s with %i ml", ([cell, state, remainingMl]) => {
  expect(readFirst("Level", [cell])).toMatchObject({ state, remainingMl });
});

test("bare levels are ml if some are too high for per cent", () => {
  expect(readFirst("Left", ["80", "620"])).toMatchObject({ remainingMl: 80 });
});

test.for([
  ["Opened?", "yes", { state: "open" }],
  ["Opened", "2025-04-03", { state: "open" }],
  ["Opened", "no", { state: "sealed" }],
  ["Sealed", "no", { state: "open" }],
  ["Status", "Wish list", { list: "wishlist" }],
])("under %j, %j means %j", ([heading, cell, meaning]) => {
  expect(readFirst(heading, [cell])).toMatchObject(meaning);
});

test.for([
  ["54,9", 54.9],
  ["€ 1.234,50", 1234.5],
  ["$1,234.50", 1234.5],
  ["£1,200", 1200],
  ["1\u00a0234,50 kr", 1234.5],
  ["CHF 1'234.50", 1234.5],
  ["499,-", 499],
  ["33.333333", 33.33],
  ["gift", null],
  ["n/a", null],
])("the price %j is %j", ([cell, price]) => {
  expect(readFirst("Price", [cell])).toMatchObject({ price });
});

test("other prices show that a point marks thousands", () => {
  expect(readFirst("Price", ["1.234", "54,90"])).toMatchObject({ price: 1234 });
});

test("a price reads back however a locale writes it", () => {
  const locales = fc.constantFrom(
    "en-GB",
    "en-IN",
    "de-DE",
    "de-CH",
    "fr-FR",
    "sv-SE",
  );
  fc.assert(
    fc.property(fc.nat(1e10), locales, (cents, locale) => {
      const price = cents / 100;
      const cell = price.toLocaleString(locale, {
        style: "currency",
        currency: "EUR",
      });
      expect(readFirst("Price", [cell])).toMatchObject({ price });
    }),
    { seed: 1 },
  );
});

test.for([
  "2025-04-23",
  "2025/4/23",
  "2025-04-23 18:30:00",
  "20250423",
  "23 Apr 2025",
  "23-Apr-25",
  "April 23rd, 2025",
  "23.04.25",
  "4/23/2025",
  "45770",
])("%j is 23 April 2025", (cell) => {
  expect(readFirst("Bought", [cell])).toMatchObject({
    purchaseDate: "2025-04-23",
  });
});

test("other dates show that the month comes first", () => {
  expect(readFirst("Bought", ["03/04/2025", "12/25/2024"])).toMatchObject({
    purchaseDate: "2025-03-04",
  });
});

test("the member's answer settles an ambiguous date", () => {
  expect(readFirst("Bought", ["03/04/2025"], "dayFirst")).toMatchObject({
    purchaseDate: "2025-04-03",
  });
});

test.for([
  ["Qty", "2015", "Enter a quantity from 1 to 100."],
  ["Size", "50", "Write the size with its unit"],
  ["Level", "120%", "That is more than a 700 ml bottle holds."],
  ["Level", "04-Mar", "Write a level such as"],
  ["Left", "2", "Write a level such as"],
  ["Status", "sold", "Write sealed, open"],
  ["Price", "1.234", "The point could mark thousands or decimals."],
  ["Price", "-5", "Enter a price"],
  ["Bought", "03/04/2025", "Say whether the day or the month comes first."],
  ["Bought", "31/02/2025", "Write a whole date"],
  ["Bought", "Apr 2019", "Write a whole date"],
])(
  "%s %j is an error that names the row and the cause",
  ([heading, cell, advice]) => {
    expect(readFirst(heading, [cell]).error).toContain(
      `Row 2: ${heading} is “${cell}”. ${advice}`,
    );
  },
);

test.for([
  [["Glen Test", "", "12"], "Glen Test 12 Year Old"],
  [["Glen Test", "Peat Week", "NAS"], "Glen Test Peat Week"],
  [["Glen Test", "Glen Test 12yo", "12 years"], "Glen Test 12yo"],
  [["The Glentest", "Glentest Reserve", "-"], "Glentest Reserve"],
])("the distillery, expression and age %j make %j", ([cells, name]) => {
  expect(readSheet([["Distillery", "Expression", "Age"], cells])).toMatchObject(
    [{ name }],
  );
});

test("any cell gives an error or an entry that can be confirmed", () => {
  const headings = fc.constantFrom(
    "Qty",
    "Size",
    "Level",
    "Status",
    "Price",
    "Bought",
    "ABV",
    "Age",
    "Type",
    "Note",
  );
  const pieces = fc.constantFrom(
    ..."0179.,/%-e ",
    "ml",
    "l",
    "Apr",
    "\0",
    "🥃",
  );
  fc.assert(
    fc.property(
      headings,
      fc.string({ unit: pieces, maxLength: 6 }),
      (heading, cell) => {
        const row = readFirst(heading, [cell]);
        const { success } = newImportSchema.shape.entries.safeParse([
          { ...row, spiritId: null },
        ]);
        expect(success).toBe(!("error" in row));
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
