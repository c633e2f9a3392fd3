import {
  type SpiritFilters,
  spiritFiltersSchema,
} from "@copita/validators/catalog";
import { z } from "zod";
import type { Choice } from "@/components/ChoiceSheet";

/** What the member has picked for each filter. "" is any. */
export const filterChoicesSchema = z.record(
  z.enum(["type", "country", "age", "minRating"]),
  z.string(),
);
export type FilterChoices = z.infer<typeof filterChoicesSchema>;

export const NO_FILTERS: FilterChoices = {
  type: "",
  country: "",
  age: "",
  minRating: "",
};

export const ANY: Choice = { value: "", label: "Any" };

// Each value is "youngest-oldest", with an open end left empty.
export const AGE_CHOICES: Choice[] = [
  { value: "-9", label: "Under 10" },
  { value: "10-14", label: "10–14" },
  { value: "15-17", label: "15–17" },
  { value: "18-24", label: "18–24" },
  { value: "25-", label: "25 and over" },
];

export const RATING_CHOICES: Choice[] = ["3", "3.5", "4", "4.5"].map(
  (value) => ({ value, label: `${value}+` }),
);

export function toFilters({ age, ...choices }: FilterChoices): SpiritFilters {
  const [minAge, maxAge] = age.split("-");
  return spiritFiltersSchema.parse({ ...choices, minAge, maxAge });
}

export function countFilters(choices: FilterChoices): number {
  return Object.values(choices).filter(Boolean).length;
}
