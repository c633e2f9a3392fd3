import { strToU8, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { readBritishColumbia } from "../sources/british-columbia";
import { readIowaCsv, readIowaZip } from "../sources/iowa";
import { readMichiganBook, readMichiganSheet } from "../sources/michigan";
import { readNewYork } from "../sources/new-york";
import { readOregon } from "../sources/oregon";
import { readSystembolaget } from "../sources/systembolaget";
import { readVinmonopolet } from "../sources/vinmonopolet";
import { barcode, BRITISH_COLUMBIA_CSV, michiganLine } from "./made-up-lists";

const file = (...lines: string[]) => strToU8(lines.join("\n"));

function workbook(...rows: string[][]) {
  const cells = (row: string[], number: number) =>
    row
      .map(
        (text, index) =>
          `<c r="${"ABCDE"[index]}${number}" t="inlineStr"><is><t>${text}</t></is></c>`,
      )
      .join("");
  const sheet = rows
    .map((row, index) => `<row r="${index + 1}">${cells(row, index + 1)}</row>`)
    .join("");
  const schema =
    "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  return zipSync({
    "xl/workbook.xml": file(
      `<workbook xmlns:r="${schema}"><sheets><sheet name="Book" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    ),
    "xl/_rels/workbook.xml.rels": file(
      `<Relationships><Relationship Id="rId1" Type="${schema}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    "xl/worksheets/sheet1.xml": file(
      `<worksheet><sheetData>${sheet}</sheetData></worksheet>`,
    ),
  });
}

describe("Michigan", () => {
  test("has fixed-width fields", () => {
    expect(readMichiganBook(file(michiganLine()))).toMatchObject([
      {
        code: "1",
        name: "GLEN TEST-12 YR",
        abvPct: 43,
        bottleMl: 750,
        barcodes: [barcode(1), "00000000000000"],
      },
    ]);
  });

  test("names a line that is cut off", () => {
    expect(() => readMichiganBook(file(michiganLine() + "00002GLEN"))).toThrow(
      "Line 2 has 9 characters",
    );
  });

  test("also comes as a spreadsheet", async () => {
    const sheet = workbook(
      [
        "Liquor Type",
        "Liqour Code",
        "Brand Name - Final",
        "PROOF",
        "Bottle Size",
      ],
      ["GIN", "12", "TESTER GIN PL", "94", "1750 ML"],
    );

    expect(await readMichiganSheet(sheet)).toMatchObject([
      { name: "TESTER GIN", abvPct: 47, bottleMl: 1750 },
    ]);
  });
});

describe("Iowa", () => {
  test("puts stock notes around a name", () => {
    const csv = file(
      "Item Number,Category Name,Item Description,Vendor Name,Bottle Volume (ml),Proof,UPC",
      "5,MEZCAL,HA TESTERO JOVEN USE CODE 77,TEST LLC,750,90,200000000011",
      "6,MEZCAL,SPECIAL ORDER TESTERO ORO USE ITEM CODE 7,TEST LLC,750,90,",
    );

    expect(readIowaCsv(csv)).toMatchObject([
      { name: "TESTERO JOVEN", abvPct: 45 },
      { name: "TESTERO ORO" },
    ]);
  });

  test("also comes as a zip of JSON lines", () => {
    const record = {
      item_no: "5",
      category_name: "MEZCAL",
      im_desc: "TESTERO",
      vendor_name: null,
      bottle_volume_ml: 750,
      proof: 90,
      upc: "200000000011",
    };

    expect(
      readIowaZip(zipSync({ "rows.json": file(JSON.stringify(record), "") })),
    ).toMatchObject([{ name: "TESTERO", abvPct: 45, bottleMl: 750 }]);
  });
});

test("Oregon's monthly repeats are read once", () => {
  const csv = file(
    "AsOfDate,ItemCode,Description,Category,Size,Proof,CountryOfOrigin,ContainerType",
    "01/01/2030,1B,TESTER GIN,GIN,LITER,94,England,Bottle",
    "02/01/2030,1B,TESTER GIN,GIN,LITER,94,England,Bottle",
  );

  expect(readOregon(csv)).toMatchObject([
    { name: "TESTER GIN", bottleMl: 1000 },
  ]);
});

test("New York's names run on into the next column", () => {
  const csv = file(
    "Brand Label Serial Number,Brand Label Name,License Type Code,Product Description,Domestic (D) or Imported (I)",
    "9,GLEN TEST SINGLE,652,CASK 93.8PF WHISKEY,I",
  );

  expect(readNewYork(csv)).toMatchObject([
    { name: "GLEN TEST SINGLE CASK", abvPct: 46.9 },
  ]);
});

test("New York's domestic flag gives no country", () => {
  const csv = file(
    "Brand Label Serial Number,Brand Label Name,License Type Code,Product Description,Domestic (D) or Imported (I)",
    "9,TESTOV 80PF,652,VODKA,D",
  );

  expect(readNewYork(csv)).toEqual([
    expect.not.objectContaining({ country: "United States" }),
  ]);
});

test("Systembolaget's name is in two columns", () => {
  const csv = file(
    "nr,Namn,Namn2,Volymiml,Varugrupp,Typ,Ursprung,Ursprunglandnamn,Producent,Argang,Alkoholhalt",
    "3,Glen Test,12 Years,700.00,Whisky,Maltwhisky,Skottland,Storbritannien,Test AB,,43.00%",
  );

  expect(readSystembolaget(csv)).toMatchObject([
    { name: "Glen Test 12 Years", abvPct: 43, bottleMl: 700 },
  ]);
});

test("Vinmonopolet uses decimal commas", () => {
  const csv = file(
    "Varenummer,Varenavn,Volum,Varetype,Lukt,Smak,Land,Distrikt,Alkohol,Produsent,HovedGTIN",
    '4,Prøve Akevitt,"0,70",Akevitt,,,Norge,Øvrige,"41,50",Prøve AS,',
  );

  expect(readVinmonopolet(csv)).toMatchObject([
    { abvPct: 41.5, bottleMl: 700 },
  ]);
});

describe("a CSV file", () => {
  test.each([
    ["semicolons", BRITISH_COLUMBIA_CSV.replaceAll(",", ";")],
    ["a title row", `Price list\n\n${BRITISH_COLUMBIA_CSV}`],
    [
      "a byte order mark and Windows line ends",
      `\uFEFF${BRITISH_COLUMBIA_CSV.replaceAll("\n", "\r\n")}`,
    ],
    [
      "an earlier year's headings",
      BRITISH_COLUMBIA_CSV.replace("ITEM_CATEGORY_NAME", "PRODUCT_CLASS_NAME"),
    ],
  ])("reads the same with %s", (_, text) => {
    expect(readBritishColumbia(file(text))).toEqual(
      readBritishColumbia(file(BRITISH_COLUMBIA_CSV)),
    );
  });

  test("that lacks a column names it", () => {
    expect(() =>
      readBritishColumbia(
        file(BRITISH_COLUMBIA_CSV.replace("PRODUCT_LONG_NAME", "TITLE")),
      ),
    ).toThrow('No column is headed "PRODUCT_LONG_NAME"');
  });

  test("that is cut off names the row", () => {
    expect(() =>
      readBritishColumbia(file(`${BRITISH_COLUMBIA_CSV}Spirits,Gin`)),
    ).toThrow("Row 3 has 2 cells");
  });
});
