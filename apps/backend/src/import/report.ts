import { countOf, formatCount } from "@copita/common/wording";
import type { DropReason } from "./normalise/exclusions";

export interface ImportReport {
  files: { file: string; rows: number }[];
  dropped: Map<DropReason, number>;
  /** Rows that were another size or spelling of a spirit. */
  merged: number;
  /** How many spirits the lists hold. */
  spirits: number;
  added: number;
  updated: number;
  openFoodFacts: number;
}

export function formatReport(report: ImportReport): string {
  return [
    ...report.files.map(
      ({ file, rows }) => `Read ${countOf(rows, "row")} from ${file}`,
    ),
    ...[...report.dropped].map(
      ([reason, rows]) => `Dropped ${countOf(rows, "row")}: ${reason}`,
    ),
    `Merged ${countOf(report.merged, "row")}: another size or spelling of a spirit`,
    `Found ${countOf(report.spirits, "spirit")}: ${formatCount(report.added)} added, ${formatCount(report.updated)} updated`,
    `Kept ${countOf(report.openFoodFacts, "Open Food Facts barcode")} apart`,
  ].join("\n");
}
