import fc from "fast-check";
import { distance } from "fastest-levenshtein";
import { expect, test } from "vitest";
import {
  addSpelling,
  emptyVocabulary,
  sightingsAt,
} from "../matching/vocabulary";

// Few letters, so that words are often near one another.
const word = fc.stringMatching(/^[abc]{4,8}$/);
const words = fc.array(word, { minLength: 30, maxLength: 60 });

function sightingsIn(text: string, spellings: string[]) {
  const vocabulary = emptyVocabulary();
  for (const spelling of spellings) addSpelling(vocabulary, spelling);
  return sightingsAt(vocabulary, text, 0);
}

test("a sighting is no further from the text than its slips say", () => {
  fc.assert(
    fc.property(word, words, (text, spellings) => {
      for (const { spelling, end, slips } of sightingsIn(text, spellings)) {
        expect(distance(spelling, text.slice(0, end))).toBeLessThanOrEqual(
          slips,
        );
      }
    }),
    { seed: 1 },
  );
});

test("every word within one slip of the text is sighted", () => {
  fc.assert(
    fc.property(word, words, (text, spellings) => {
      const near = spellings.filter(
        (spelling) => distance(spelling, text) <= 1,
      );
      const sighted = sightingsIn(text, spellings).map(
        ({ spelling }) => spelling,
      );
      expect(sighted).toEqual(expect.arrayContaining(near));
    }),
    { seed: 1 },
  );
});
