import { chooseSpreadsheet, openEmptyCellar } from "../newcomer";
import type { Tour } from "../tour";

const COLLECTION = `My collection

Bottle;Size;Qty;Level;Paid;Bought;Shop
Lagavulin 16;70 cl;2;3/4;79,95;03/04/2025;Royal Mile
Talisker 10;0,7 l;1;sealed;38;11/02/2024;
Hendrick's Gin;1 l;1;40%;;;Airport
Redbreast 12;70 cl;1;;52;;
Laphroaig QC;70 cl;1;half;44;;
Bunna 12;70 cl;1;;;;
Springbank;70 cl;1;;;;
Uncle Zoltán's plum brandy;50 cl;3;;;;
Ardbeg 10;70 cl;2015;;;;
`;

export async function walk(tour: Tour): Promise<void> {
  const { page, tap, shoot } = tour;
  await openEmptyCellar(tour);
  await tap("Import a spreadsheet");
  await shoot("import");

  await chooseSpreadsheet(tour, Buffer.from(COLLECTION, "latin1"));
  await page.getByText("Check your import").waitFor();
  await shoot("import-questions");
  await tap("Back");
  await chooseSpreadsheet(
    tour,
    Buffer.from(COLLECTION.replace("11/02", "21/02")),
  );
  await walkPreview(tour);

  await tap(/^Import \d+ bottles/);
  await page.getByText(/bottles imported/).waitFor();
  await shoot("import-done");
  await tap("See my cellar");
  await shoot("import-cellar");
  await walkReturn(tour);
}

async function walkPreview({ page, tap, shoot }: Tour): Promise<void> {
  await tap(/^Matched/, "radio");
  await shoot("import-matched");
  await tap(/^Columns/);
  await shoot("import-columns");
  await tap("Back");
  await tap(/^Errors/, "radio");
  await shoot("import-errors");
  await tap(/^Not in the catalog/, "radio");
  await shoot("import-unknown");
  await tap(/^Choose one/, "radio");
  await shoot("import-choose");

  await tap(/^Choose \d+ bottle/);
  await shoot("import-which");
  await tap("Search the catalog");
  await page.getByRole("searchbox").fill("Laphroaig");
  await tap(/^Laphroaig Quarter Cask /);
  await tap("Accept all suggestions");
}

async function walkReturn(tour: Tour): Promise<void> {
  const { page, tap, shoot } = tour;
  await tap("Cellar menu");
  await tap(/^Import/);
  await chooseSpreadsheet(tour, Buffer.from("Name;Size\nHendrick's Gin;1 l"));
  await page.getByText("Add duplicates too").waitFor();
  await shoot("import-again");
  await tap("Back");

  await chooseSpreadsheet(tour, Buffer.from("Name;Size"));
  await page.getByRole("alert").waitFor();
  await shoot("import-refused");
  await tap(/^Undo: /);
  await shoot("import-undo");
  await tap("Undo import");
  await page.getByText("Import undone.").waitFor();
}
