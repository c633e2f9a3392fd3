import { sql } from "kysely";
import type { Db } from "@/schema/tables";
import { startOf } from "./text-query";

const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];
const CORRECTABLE_WORD = /^[a-z]{3,30}$/;
// Anything shorter is near the start, or the sound, of too many words.
const SHORTEST_GUESSED_WORD = 5;

/** What `word` may have been meant as, in tsquery form. Only the likeliest kind of slip is offered. */
export async function findCorrections(db: Db, word: string): Promise<string[]> {
  if (!CORRECTABLE_WORD.test(word)) return [];

  const starts = await findWordStarts(db, withinOneSlip(word));
  const whole = starts.filter(({ isWholeWord }) => isWholeWord);
  if (whole.length > 0 || word.length < SHORTEST_GUESSED_WORD)
    return whole.map(({ spelling }) => spelling);
  if (starts.length > 0) return starts.map(({ spelling }) => startOf(spelling));
  return findSoundAlikes(db, word);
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

interface WordStart {
  spelling: string;
  isWholeWord: boolean;
}

/** The spellings that some catalog word begins with. */
async function findWordStarts(
  db: Db,
  spellings: string[],
): Promise<WordStart[]> {
  const { rows } = await sql<WordStart>`
    SELECT spelling, word = spelling AS "isWholeWord"
    FROM unnest(${spellings}::text[]) AS spelling,
      LATERAL (SELECT word FROM "catalogWords" WHERE word >= spelling ORDER BY word LIMIT 1) AS nearest
    WHERE starts_with(word, spelling)
  `.execute(db);
  return rows;
}

/** For a name spelled by ear, such as "lafroig". At least half of its letters must be right. */
async function findSoundAlikes(db: Db, word: string): Promise<string[]> {
  const { rows } = await sql<{ word: string }>`
    SELECT word FROM "catalogWords"
    WHERE dmetaphone(word) = dmetaphone(${word})
      AND length(word) BETWEEN ${word.length - 2} AND ${word.length + 3}
      AND levenshtein(word, ${word}) * 2 <= ${word.length}
    ORDER BY levenshtein(word, ${word})
    FETCH FIRST ROW WITH TIES
  `.execute(db);
  return rows.map((row) => row.word);
}
