import type { SpiritSummary } from "@copita/validators/spirit";
import { createFuzzySearch } from "@/lib/fuzzy-search";

const search = createFuzzySearch<SpiritSummary>([], ({ name }) => name);

export function useStoredSpirits(text: string): SpiritSummary[] {
  return search(text);
}
