import { expect, test } from "vitest";
import { ageOn, isOfDrinkingAge } from "../age";

const ages = { defaultAge: 18, byCountry: { US: 21 } };

test("a member passes on their birthday", () => {
  expect(
    isOfDrinkingAge(
      { birthDate: "2009-01-07", country: "GB" },
      ages,
      "2027-01-07",
    ),
  ).toBe(true);
});

test("a member fails the day before their birthday", () => {
  expect(
    isOfDrinkingAge(
      { birthDate: "2009-01-08", country: "GB" },
      ages,
      "2027-01-07",
    ),
  ).toBe(false);
});

test("a country's own age comes before the default", () => {
  expect(
    isOfDrinkingAge(
      { birthDate: "2007-01-01", country: "US" },
      ages,
      "2027-01-07",
    ),
  ).toBe(false);
});

test.each([
  ["2026-02-28", 17],
  ["2026-03-01", 18],
  ["2028-02-28", 19],
  ["2028-02-29", 20],
])("on %s someone born on 29 February 2008 is %i", (today, age) => {
  expect(ageOn(today, "2008-02-29")).toBe(age);
});
