import { COUNTRY_CODES, countryName } from "@copita/common/countries";
import type { ReactElement } from "react";
import type { Choice } from "@/components/ChoiceSheet";
import type { InputWording } from "./Labelled";
import { PickerInput } from "./PickerInput";

const OTHER_NAMES: Record<string, string> = {
  GB: "UK Great Britain England Scotland Wales Northern Ireland",
  US: "USA America",
  NL: "Holland",
};

export function countryChoice(code: string): Choice {
  return { value: code, label: countryName(code), keywords: OTHER_NAMES[code] };
}

const COUNTRIES = COUNTRY_CODES.map(countryChoice).sort((a, b) =>
  a.label < b.label ? -1 : 1,
);
const COUNTRIES_OR_NONE: Choice[] = [
  { value: "", label: "Not known" },
  ...COUNTRIES,
];

export function CountryInput({
  isOptional,
  ...wording
}: InputWording & { isOptional?: boolean }): ReactElement {
  return (
    <PickerInput
      {...wording}
      choices={isOptional ? COUNTRIES_OR_NONE : COUNTRIES}
    />
  );
}
