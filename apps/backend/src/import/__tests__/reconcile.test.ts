import { describe, expect, test } from "vitest";
import { barcode, catalogOf } from "./made-up-lists";

/** Two lists' rows, each with a barcode of its own. */
function namesOfPair(one: string, other: string, otherFacts = {}) {
  return catalogOf(
    { name: one, barcodes: [barcode(1)] },
    {
      name: other,
      barcodes: [barcode(2)],
      list: "british-columbia",
      ...otherFacts,
    },
  ).names;
}

describe("one spirit", () => {
  test("comes of every list's spelling", () => {
    const catalog = catalogOf(
      { name: "TESTMORE-16 YR" },
      { name: "TESTMORE - 16 YEAR OLD", list: "british-columbia" },
      { name: "TESTMORE SINGLE MALT 16 YEAR", list: "oregon" },
      { name: "Testmore 16 Y.O.", list: "vinmonopolet" },
    );

    expect(catalog).toMatchObject({
      names: ["Testmore 16 Year Old"],
      rowsKept: 4,
    });
  });

  test("has the barcode of each size", () => {
    const { spirits } = catalogOf(
      { name: "TESTMORE RED", barcodes: [barcode(1)] },
      { name: "TESTMORE RED", barcodes: [barcode(2)], bottleMl: 50 },
    );

    expect(spirits).toMatchObject([
      {
        barcodes: [
          { barcode: barcode(1), bottleMl: 750 },
          { barcode: barcode(2), bottleMl: 50 },
        ],
      },
    ]);
  });

  test("takes in a row that leaves off its age", () => {
    const catalog = catalogOf(
      { name: "GLEN TEST HARBOUR" },
      { name: "GLEN TEST HARBOUR 11YR", list: "oregon" },
    );

    expect(catalog).toMatchObject({
      names: ["Glen Test Harbour 11 Year Old"],
      rowsKept: 2,
    });
  });

  test.each([
    ["another market's strength", { name: "TESTMORE HARBOUR", abvPct: 40 }],
    ["another word order", { name: "HARBOUR - TESTMORE" }],
    ["other spacing", { name: "TEST MORE HARBOUR" }],
    ["a typo", { name: "TESTMORE HARBOR" }],
  ])("takes in a row with %s", (_, row) => {
    const catalog = catalogOf(
      { name: "TESTMORE HARBOUR" },
      { ...row, list: "british-columbia" },
    );

    expect(catalog).toMatchObject({ spirits: { length: 1 }, rowsKept: 2 });
  });
});

describe("two spirits", () => {
  test.each([
    ["TESTMORE 12YR", "TESTMORE 15YR"],
    ["TESTMORE 2019", "TESTMORE 2021"],
    ["TESTMORE GIN", "TESTMORE VODKA"],
    ["TESTMORE SINGLE MALT", "TESTMORE SINGLE GRAIN"],
    ["TESTMORE PORT CASK", "TESTMORE RUM CASK"],
    ["TESTEAU VS", "TESTEAU VSOP"],
    ["TESTERO ANEJO", "TESTERO EXTRA ANEJO"],
    ["TESTOV VODKA", "TESTOV PEACH VODKA"],
  ])("come of %s and %s", (one, other) => {
    expect(namesOfPair(one, other)).toHaveLength(2);
  });

  test("come of a bottling that is named for its proof", () => {
    expect(namesOfPair("OLD TEST", "OLD TEST 100", { abvPct: 50 })).toEqual([
      "Old Test",
      "Old Test 100",
    ]);
  });

  test("of one name are told apart by strength", () => {
    expect(
      namesOfPair("TESTMORE 1999", "TESTMORE 1999", { abvPct: 46 }),
    ).toEqual(["Testmore 1999", "Testmore 1999 (46%)"]);
  });

  test("come of like names that one list sells side by side", () => {
    expect(
      catalogOf(
        { name: "OLD TEST BOURBON" },
        { name: "OLD TEST SMALL BATCH BOURBON" },
      ).names,
    ).toHaveLength(2);
  });
});

describe("a doubtful row", () => {
  test("that names only a brand is left out", () => {
    const { names } = catalogOf(
      { name: "TESTMORE 12YR" },
      { name: "TESTMORE 15YR" },
      { name: "TESTMORE", list: "new-york" },
    );

    expect(names).toEqual(["Testmore 12 Year Old", "Testmore 15 Year Old"]);
  });

  test("leaves its barcode behind under its name", () => {
    const { looseBarcodes } = catalogOf(
      { name: "TESTMORE HARBOUR RESERVE", barcodes: [barcode(1)] },
      { name: "TESTMORE HARBOUR", barcodes: [barcode(2)], list: "iowa" },
    );

    expect(looseBarcodes).toEqual([
      { barcode: barcode(2), name: "Testmore Harbour", bottleMl: 750 },
    ]);
  });
});

describe("a barcode", () => {
  const carriers = ({ spirits }: ReturnType<typeof catalogOf>) =>
    spirits
      .filter(({ barcodes }) => barcodes.length > 0)
      .map(({ name }) => name);

  test("that lists disagree on goes to the more reliable list's bottle", () => {
    const catalog = catalogOf(
      { name: "OLD TEST 8YR", barcodes: [barcode(1)], list: "iowa" },
      { name: "TESTMORE RED", barcodes: [barcode(1)] },
    );

    expect(carriers(catalog)).toEqual(["Testmore Red"]);
  });

  test("that one list gives to two releases stays on both", () => {
    const catalog = catalogOf(
      { name: "TESTMORE 2019", barcodes: [barcode(1)] },
      { name: "TESTMORE 2021", barcodes: [barcode(1)] },
    );

    expect(carriers(catalog)).toEqual(["Testmore 2019", "Testmore 2021"]);
  });

  test.each(["2.00000E+11", "200000000012"])(
    "spoilt as %s is ignored",
    (spoilt) => {
      expect(
        carriers(catalogOf({ name: "TESTMORE RED", barcodes: [spoilt] })),
      ).toEqual([]);
    },
  );
});

describe("a label that only New York lists", () => {
  test.each([
    ["strength", { name: "TESTMORE HARBOUR 12YR", abvPct: null }],
    ["kind", { name: "TESTMORE HARBOUR", category: "" }],
    ["name beyond one word", { name: "TESTMORE" }],
  ])("is left out if it gives no %s", (_, row) => {
    expect(catalogOf({ ...row, list: "new-york" }).names).toEqual([]);
  });

  test("is kept if it describes a bottle", () => {
    expect(
      catalogOf({ name: "TESTMORE HARBOUR", list: "new-york" }).names,
    ).toEqual(["Testmore Harbour"]);
  });
});

describe("a house that a list gives only as the producer", () => {
  const namesOf = (name: string) =>
    catalogOf({
      name,
      producer: "Mackmyra Svensk Whisky AB",
      list: "systembolaget",
    }).names;

  test("begins the name", () => {
    expect(namesOf("Testvik")).toEqual(["Mackmyra Testvik"]);
  });

  test("is not added twice", () => {
    expect(namesOf("Testvik by Mackmyra")).toEqual(["Testvik by Mackmyra"]);
  });
});
