/** A tree of letters, which finds near spellings without looking at every word. */
export interface Vocabulary {
  letter: string;
  branches: Vocabulary[];
  /** The spelling that ends here, if one does. */
  spelling: string | null;
}

export interface Sighting {
  spelling: string;
  start: number;
  end: number;
  /** How many letters were dropped, added or changed. */
  slips: number;
}

/** A short word with a letter changed is just another word. */
const MIN_LETTERS_FOR_ONE_SLIP = 4;
const MIN_LETTERS_FOR_TWO_SLIPS = 6;

export function emptyVocabulary(letter = ""): Vocabulary {
  return { letter, branches: [], spelling: null };
}

export function addSpelling(vocabulary: Vocabulary, spelling: string): void {
  let node = vocabulary;
  for (const letter of spelling.split("")) {
    let branch = branchFor(node, letter);
    if (!branch) {
      branch = emptyVocabulary(letter);
      node.branches.push(branch);
    }
    node = branch;
  }
  node.spelling = spelling;
}

/** Every spelling that `text` could hold from `start` on. One may be listed more than once. */
export function sightingsAt(
  vocabulary: Vocabulary,
  text: string,
  start: number,
): Sighting[] {
  const sightings: Sighting[] = [];

  function follow(
    { spelling, branches }: Vocabulary,
    end: number,
    slips: number,
  ): void {
    if (end > text.length) return;
    if (spelling && slips <= slipsAllowedIn(spelling))
      sightings.push({ spelling, start, end, slips });

    // Two slips in the first letters would lead into most of the tree.
    const canSlip =
      slips === 0 || (slips === 1 && (end === 0 || end - start >= 3));
    for (const branch of branches) {
      if (branch.letter === text[end]) {
        follow(branch, end + 1, slips);
      } else if (canSlip) {
        follow(branch, end, slips + 1);
        follow(branch, end + 1, slips + 1);
        if (branch.letter === text[end + 1]) follow(branch, end + 2, slips + 1);
      }
    }
  }

  follow(vocabulary, start, 0);
  return sightings;
}

export function spellingsStartingWith(
  vocabulary: Vocabulary,
  prefix: string,
): string[] {
  let node: Vocabulary | undefined = vocabulary;
  for (const letter of prefix.split("")) node &&= branchFor(node, letter);
  return node ? spellingsUnder(node) : [];
}

function spellingsUnder({ spelling, branches }: Vocabulary): string[] {
  const longer = branches.flatMap(spellingsUnder);
  return spelling ? [spelling, ...longer] : longer;
}

function branchFor(
  { branches }: Vocabulary,
  letter: string,
): Vocabulary | undefined {
  return branches.find((branch) => branch.letter === letter);
}

function slipsAllowedIn({ length }: string): number {
  if (length >= MIN_LETTERS_FOR_TWO_SLIPS) return 2;
  return length >= MIN_LETTERS_FOR_ONE_SLIP ? 1 : 0;
}
