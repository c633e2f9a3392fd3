import { describeGains } from "@/lib/gains";

const FIRST_SCAN = { code: "first-scan", title: "First Scan" };
const FIRST_REVIEW = { code: "first-review", title: "First Review" };
const earlier = { lxr: 90, level: 1, badges: [FIRST_SCAN] };
const later = { lxr: 120, level: 2, badges: [FIRST_SCAN, FIRST_REVIEW] };

test("points, a level and a badge are told in one line", () => {
  expect(describeGains(earlier, later)).toBe(
    "+30 LXR · Level 2 · New badge: First Review",
  );
});

test("a loss is not announced", () => {
  expect(describeGains(later, earlier)).toBeNull();
});
