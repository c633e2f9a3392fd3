import { sql } from "kysely";
import type { Db } from "@/schema/tables";
import { startOf } from "./tsquery";

const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];
const CORRECTABLE_WORD = /^[a-z]{3,30}$/;
// Anything shorter is near the start, or the sound, of too many words.
const SHORTEST_GUESSED_WORD = 5;

/** What a word may have been meant as, in tsquery form. */
interface Corrections {
  slips: string[];
  soundAlikes: string[];
}

export async function findCorrections(
  db: Db,
  word: string,
): Promise<Corrections> {
  if (!CORRECTABLE_WORD.test(word)) return { slips: [], soundAlikes: [] };

  const { wholeWords, wordStarts } = await lookUp(db, withinOneSlip(word));
  if (word.length < SHORTEST_GUESSED_WORD)
    return { slips: wholeWords, soundAlikes: [] };

  return {
    slips: wholeWords.length > 0 ? wholeWords : wordStarts.map(startOf),
    soundAlikes: await findSoundAlikes(db, word),
  };
}

/** Every spelling with at most one letter dropped, added, changed or swapped with the next. */
function withinOneSlip(word: string): string[] {
  const spellings = new Set<string>();
  for (let place = 0; place <= word.length; place++) {
    const [head, tail] = [word.slice(0, place), word.slice(place)];
    spellings.add(head + tail.slice(1));
    spellings.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      spellings.add(head + letter + tail);
      spellings.add(head + letter + tail.slice(1));
    }
  }
  return [...spellings];
}

/** Which spellings are catalog words, and which begin one. */
async function lookUp(
  db: Db,
  spellings: string[],
): Promise<{ wholeWords: string[]; wordStarts: string[] }> {
  const { rows } = await sql<{ spelling: string; word: string }>`
    SELECT spelling, word
    FROM unnest(${spellings}::text[]) AS spelling,
      LATERAL (SELECT word FROM "catalogWords" WHERE word >= spelling ORDER BY word LIMIT 1) AS nearest
    WHERE starts_with(word, spelling)
  `.execute(db);

  return {
    wholeWords: rows
      .filter(({ spelling, word }) => spelling === word)
      .map(({ word }) => word),
    wordStarts: rows.map(({ spelling }) => spelling),
  };
}

/** For a name spelled by ear, such as "lafroig": those within two letters of it, or else the nearest. */
async function findSoundAlikes(db: Db, word: string): Promise<string[]> {
  const { rows } = await sql<{ word: string }>`
    SELECT word FROM "catalogWords"
    WHERE dmetaphone(word) = dmetaphone(${word})
      AND length(word) BETWEEN ${word.length - 2} AND ${word.length + 3}
      AND levenshtein(word, ${word}) * 2 <= ${word.length}
    ORDER BY greatest(levenshtein(word, ${word}), 2)
    FETCH FIRST ROW WITH TIES
  `.execute(db);
  return rows.map((row) => row.word);
}
