export const LXR_REWARDS = {
  scan: 5,
  review: 20,
  aromaProfile: 10,
  giftAccepted: 15,
  suggestionApproved: 30,
} as const;
export type LxrReason = keyof typeof LXR_REWARDS;

export const DAILY_SCAN_LXR_LIMIT = 100;

export function levelOf(lxr: number): number {
  return Math.floor(Math.sqrt(lxr / 100)) + 1;
}
