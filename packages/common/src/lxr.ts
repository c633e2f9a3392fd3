import type { LxrEvent } from "@copita/validators/reward";

export type LxrReason = LxrEvent["reason"];

export const LXR_REWARDS: Record<LxrReason, number> = {
  scan: 5,
  review: 20,
  aromaProfile: 10,
  giftAccepted: 15,
  suggestionApproved: 30,
};

export const DAILY_SCAN_LXR_LIMIT = 100;

const LXR_FOR_SECOND_LEVEL = 100;

export function levelOf(lxr: number): number {
  return Math.floor(Math.sqrt(lxr / LXR_FOR_SECOND_LEVEL)) + 1;
}

interface LevelProgress {
  /** How far into the level, from 0 to just under 1. */
  share: number;
  lxrToNext: number;
}

export function levelProgress(lxr: number): LevelProgress {
  const level = levelOf(lxr);
  const start = lxrAtLevel(level);
  const end = lxrAtLevel(level + 1);
  return { share: (lxr - start) / (end - start), lxrToNext: end - lxr };
}

function lxrAtLevel(level: number): number {
  return LXR_FOR_SECOND_LEVEL * (level - 1) ** 2;
}
