import { randomUUID } from "node:crypto";
import { sureCandidate } from "@copita/common/candidates";
import { strToU8, zipSync } from "fflate";
import { formWith } from "../support/client";
import type { TestMember } from "../support/test-api";

export function upload(
  member: TestMember,
  content: Buffer | string,
  options = {},
) {
  const form = formWith("file", "bottles", content);
  for (const [name, value] of Object.entries(options)) form.set(name, value);
  return member.post("/cellar/import/preview", form);
}

export async function rowsOf(
  member: TestMember,
  content: Buffer | string,
  options = {},
) {
  return (await upload(member, content, options)).body.rows;
}

/** What the phone sends for a member who accepts the matches and keeps every other name as typed. */
export async function confirmationOf(member: TestMember, content: string) {
  const entries = (await rowsOf(member, content)).map(
    ({ candidates, ...row }) => ({
      ...row,
      spiritId: sureCandidate(candidates)?.spirit.id ?? null,
    }),
  );
  return { id: randomUUID(), fileName: "bottles.csv", entries };
}

export async function importFile(member: TestMember, content: string) {
  const confirmation = await confirmationOf(member, content);
  return (await member.post("/cellar/import", confirmation)).body;
}

export async function cellarOf(member: TestMember) {
  return (await member.get("/cellar")).body.items;
}

/** Cells by address. `{ day }` is a serial number that is formatted as a date. */
type Cells = Record<
  string,
  string | number | { day: number } | { error: string }
>;

const RELATION =
  "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

/** The least xlsx file that holds these sheets. */
export function workbookOf(sheets: Record<string, Cells>) {
  const names = Object.keys(sheets);
  const parts = {
    "xl/workbook.xml": `<workbook xmlns:r="${RELATION}"><sheets>
      ${names.map((name) => `<sheet name="${name}" r:id="${name}"/>`).join("")}
    </sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>
      ${names.map((name) => `<Relationship Id="${name}" Type="${RELATION}/worksheet" Target="${name}.xml"/>`).join("")}
    </Relationships>`,
    "xl/styles.xml": `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  for (const name of names) parts[`xl/${name}.xml`] = sheetXml(sheets[name]);

  const files = Object.entries(parts).map(([path, xml]) => [
    path,
    strToU8(xml),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(files)));
}

function sheetXml(cells: Cells) {
  const rows = {};
  for (const [address, value] of Object.entries(cells)) {
    const number = address.replace(/\D/g, "");
    rows[number] = (rows[number] ?? "") + cellXml(address, value);
  }
  const xml = Object.entries(rows).map(
    ([number, row]) => `<row r="${number}">${row}</row>`,
  );
  return `<worksheet><sheetData>${xml.join("")}</sheetData></worksheet>`;
}

function cellXml(address: string, value: Cells[string]) {
  if (typeof value === "string")
    return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  if (typeof value === "number") return `<c r="${address}"><v>${value}</v></c>`;
  if ("error" in value)
    return `<c r="${address}" t="e"><v>${value.error}</v></c>`;
  return `<c r="${address}" s="1"><v>${value.day}</v></c>`;
}
