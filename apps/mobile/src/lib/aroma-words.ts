import { capitalise } from "@copita/common/wording";
import { type Aroma, AROMA_FAMILIES } from "@copita/validators/aroma";

const NO_BREAK_SPACE = "\u00A0";

/** "Smoky 4.5", "Peaty 4" and so on, strongest first, without the families at 0. */
export function listAromas(aroma: Aroma): string[] {
  return AROMA_FAMILIES.map((family) => ({
    family,
    intensity: Math.round((aroma[family] ?? 0) * 10) / 10,
  }))
    .filter(({ intensity }) => intensity > 0)
    .sort((left, right) => right.intensity - left.intensity)
    .map(
      ({ family, intensity }) =>
        `${capitalise(family)}${NO_BREAK_SPACE}${intensity}`,
    );
}

/** The three strongest families on one line. Empty if there are none. */
export function summariseAroma(aroma: Aroma): string {
  return listAromas(aroma).slice(0, 3).join(" · ");
}
