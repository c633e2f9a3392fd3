import { STYLES_BY_TYPE } from "@copita/common/styles";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { translateNotes } from "../normalise/notes";
import { BRAND_GROUPS } from "../tables/brands";
import { BRAND_ALIASES } from "../tables/brands/aliases";
import { list } from "../tables/list";
import { catalogOf } from "./made-up-lists";

describe("a name", () => {
  test.each([
    [
      "ANGELS ENVY 10YR CASK STRENGTH",
      "Angel's Envy 10 Year Old Cask Strength",
    ],
    ["MCTEST SNGL BRRL BBN-6 YR", "McTest Single Barrel Bourbon 6 Year Old"],
    ["TESTEAU V S O P (FR)", "Testeau VSOP"],
    ["TESTEAU NECTAR DOR 750ML", "Testeau Nectar d'Or"],
    ["TESTERO EX ANEJO MINI", "Testero Extra Añejo"],
    ["MACALLAN THE TEST CASK", "The Macallan Test Cask"],
    ["SAMBUCA TESTA - LUXARDO", "Luxardo Sambuca Testa"],
  ])("listed as %s reads %s", (name, expected) => {
    expect(catalogOf({ name }).names).toEqual([expected]);
  });

  test("that was cut off is finished from the brand's other names", () => {
    const { names } = catalogOf(
      { name: "TESTMORE RED MIZUN", isCut: true },
      { name: "TESTMORE BLUE MIZUNARA" },
    );

    expect(names).toContain("Testmore Red Mizunara");
  });

  test("has its initials written out from the brand's other names", () => {
    const { names } = catalogOf(
      { name: "TESTMORE HC RED", isCramped: true },
      { name: "TESTMORE HARBOUR CHOICE BLUE" },
    );

    expect(names).toContain("Testmore Harbour Choice Red");
  });

  test("gets the apostrophe that another name prints", () => {
    const { names } = catalogOf(
      { name: "TESTERS RED" },
      { name: "TESTER'S BLUE" },
    );

    expect(names).toContain("Tester's Red");
  });
});

test.each([
  [{ name: "TEST MERLOT", isOtherDrink: true }, "not a spirit"],
  [{ name: "TESTERO MARGARITA", abvPct: 15 }, "ready-mixed drink"],
  [{ name: "GLEN TEST W/2 GLS" }, "gift pack or multipack"],
  [{ name: "GLEN TEST 10PK" }, "gift pack or multipack"],
  [{ name: "OLD TEST BUY THE BARREL" }, "private barrel"],
  [
    { name: "TESTA CORDIALS & LIQUEURS", bottleMl: null },
    "names only a brand or range",
  ],
  [{ name: "TESTMORE RMRNRS", isCramped: true }, "name cannot be read"],
])("the row %j is dropped: %s", (row, reason) => {
  expect(catalogOf(row).drops).toEqual([reason]);
});

test.each([
  ["TESTERO ESPADIN", "TEQUILA", 45, { type: "mezcal", country: "MX" }],
  ["TESTERO REPO", "TEQUILA", 40, { type: "tequila", style: "reposado" }],
  ["GLEN TEST RUM CASK-14 YR", "SCOTCH", 43, { type: "whisky", ageYears: 14 }],
  [
    "GLEN TEST ISLAY",
    "SCOTCH",
    43,
    { country: "GB", region: "Islay, Scotland" },
  ],
  [
    "OLD TEST BOURBON",
    "SPECIAL ORDER ITEMS",
    45,
    { type: "bourbon", country: "US" },
  ],
  [
    "OLD TEST BOURBON CREAM",
    "STRAIGHT BOURBON",
    15,
    { type: "other", style: "cream liqueur" },
  ],
  ["TESTOV RYE VODKA", "VODKA", 40, { type: "vodka", style: null }],
  ["TESTOV LEMON", "FLAVORED VODKA", 35, { type: "vodka", style: "citrus" }],
  [
    "TESTA BLUE CURACAO",
    "CORDIALS",
    24,
    { type: "other", style: "blue curaçao" },
  ],
])("%s on the shelf %s at %d is %j", (name, category, abvPct, facts) => {
  expect(catalogOf({ name, category, abvPct }).spirits).toMatchObject([facts]);
});

test("a strength that cannot be right is left empty", () => {
  expect(
    catalogOf({ name: "GLEN TEST 12YR", list: "iowa", abvPct: 21.5 }).spirits,
  ).toMatchObject([{ abvPct: null }]);
});

describe("a vendor", () => {
  test("that is a distillery is the producer", () => {
    expect(
      catalogOf({ name: "OLD TEST", vendor: "TEST CREEK DISTILLING LLC" })
        .spirits,
    ).toMatchObject([{ producer: "Test Creek Distilling" }]);
  });

  test("that is an importer is not", () => {
    expect(
      catalogOf({ name: "TESTMORE RED", vendor: "TESTMORE IMPORTS" }).spirits,
    ).toMatchObject([{ producer: null }]);
  });
});

describe("Norwegian tasting notes", () => {
  test("become English descriptors", () => {
    expect(
      translateNotes("Vaniljepreg og tørket frukt.", "Lang, med røyk."),
    ).toBe("Nose: vanilla, dried fruit. Palate: smoke.");
  });

  test("leave out what the taster did not find", () => {
    expect(translateNotes("Honning, uten røyk.", "")).toBe("Nose: honey.");
  });
});

describe("the brand table", () => {
  const brands = BRAND_GROUPS.flatMap(
    ({ houses = "", madeBy = {}, others = "" }) =>
      [houses, ...Object.values(madeBy), others].flatMap(list),
  );

  test("lists no brand twice", () => {
    expect(brands).toEqual([...new Set(brands)]);
  });

  test("holds every brand that has an alias", () => {
    expect(
      Object.keys(BRAND_ALIASES).filter((brand) => !brands.includes(brand)),
    ).toEqual([]);
  });
});

describe("whatever the rows say", () => {
  const word = fc.oneof(
    fc.constantFrom(
      "GIN",
      "RYE",
      "12YR",
      "CREAM",
      "THE",
      "&",
      "(",
      "XO",
      "LEMON",
      "BOLS",
    ),
    fc.string({ unit: "binary", maxLength: 6 }),
  );
  const rows = fc.array(
    fc.record({
      name: fc.array(word, { maxLength: 5 }).map((words) => words.join(" ")),
      category: word,
      isCut: fc.boolean(),
      isCramped: fc.boolean(),
    }),
  );

  test("each is either kept or dropped with a reason", () => {
    fc.assert(
      fc.property(rows, (listed) => {
        const { rowsKept, drops } = catalogOf(...listed);
        expect(rowsKept + drops.length).toBe(listed.length);
      }),
      { seed: 1 },
    );
  });

  test("a style belongs to its type", () => {
    fc.assert(
      fc.property(rows, (listed) => {
        for (const { type, style } of catalogOf(...listed).spirits)
          expect([null, ...STYLES_BY_TYPE[type]]).toContain(style);
      }),
      { seed: 1 },
    );
  });
});

test("a rye on the vodka shelf is a vodka", () => {
  const { spirits } = catalogOf({ name: "TESTOV RYE", category: "VODKA" });

  expect(spirits).toMatchObject([{ type: "vodka" }]);
});

test("a bourbon named after crème brûlée is not a liqueur", () => {
  const { spirits } = catalogOf({ name: "OLD TEST CREME BRULEE BOURBON" });

  expect(spirits).toMatchObject([{ type: "bourbon" }]);
});

test("a quotation mark written as HTML is left out of a name", () => {
  expect(catalogOf({ name: "TESTMORE &quot;HARBOUR&quot;" }).names).toEqual([
    "Testmore Harbour",
  ]);
});
