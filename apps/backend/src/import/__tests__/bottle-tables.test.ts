import { describe, expect, test } from "vitest";
import { keyOf } from "../normalise/words";
import { BOTTLE_NAMES } from "../tables/bottles";
import { LEFT_OUT } from "../tables/bottles/left-out";
import { barcode, catalogOf } from "./made-up-lists";

describe("the bottle tables", () => {
  test("join two trade names under the proper one, with the barcodes of both", () => {
    const { spirits } = catalogOf(
      { name: "HINE RARE AND DELICATE COGNAC", barcodes: [barcode(1)] },
      { name: "HINE RARE VSOP", barcodes: [barcode(2)] },
    );

    expect(spirits).toMatchObject([
      { name: "Hine Rare VSOP", barcodes: { length: 2 } },
    ]);
  });

  test("keep two bottles apart whatever the rules would do", () => {
    const { names } = catalogOf(
      { name: "BAILEYS CARAMEL IRISH CREAM", barcodes: [barcode(1)] },
      {
        name: "BAILEYS SALTED CARAMEL IRISH CREAM",
        barcodes: [barcode(1)],
        list: "british-columbia",
      },
    );

    expect(names).toEqual([
      "Baileys Caramel Irish Cream",
      "Baileys Salted Caramel",
    ]);
  });

  test("keep a bottle whose name is only part of another's", () => {
    const { names } = catalogOf(
      { name: "BRUICHLADDICH BERE BARLEY", list: "iowa" },
      { name: "BRUICHLADDICH BERE BARLEY 2008", barcodes: [barcode(1)] },
      { name: "BRUICHLADDICH BERE BARLEY 2010", barcodes: [barcode(2)] },
    );

    expect(names).toContain("Bruichladdich Bere Barley");
  });

  test("give a garbled row the age in its proper name", () => {
    expect(catalogOf({ name: "BLUE SPOT CASK" }).spirits).toMatchObject([
      { name: "Blue Spot 7 Year Old Cask Strength", ageYears: 7 },
    ]);
  });

  test("outrank a wrong shelf", () => {
    const { spirits } = catalogOf({
      name: "BUSHMILLS RED BUSH",
      category: "STRAIGHT BOURBON",
    });

    expect(spirits).toMatchObject([{ type: "whisky" }]);
  });

  test("leave out a pack that reads like a bottle", () => {
    expect(catalogOf({ name: "CASAMIGOS BLANCO AND REPOSADO" })).toMatchObject({
      spirits: [],
      drops: ["left out by name"],
    });
  });

  test("hold each name once", () => {
    const names = [...BOTTLE_NAMES.flat(), ...LEFT_OUT].map(keyOf);

    expect(names.filter((name, index) => names.indexOf(name) < index)).toEqual(
      [],
    );
  });
});
