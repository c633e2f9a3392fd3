import type { CodeKind } from "@copita/validators/code";

export const KIND_LABELS: Record<CodeKind, string> = {
  promo: "Promo",
  referral: "Referral",
  tradeshow: "Trade show",
};
