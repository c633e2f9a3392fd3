import type { ReportReason } from "@copita/validators/report";

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: "Spam or advertising",
  offensive: "Offensive words or pictures",
  harassment: "Harassment",
  irresponsible: "Under-age or harmful drinking",
  other: "Something else",
};
