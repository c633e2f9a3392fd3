/** A tree of letters, which finds near spellings without looking at every word. */
export interface Vocabulary {
  /** The letter that leads to each branch. */
  letters: string;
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

/** Two slips among a word's first letters would lead into most of the tree. */
const LETTERS_BEFORE_SECOND_SLIP = 3;

export function emptyVocabulary(): Vocabulary {
  return { letters: "", branches: [], spelling: null };
}

export function addSpelling(vocabulary: Vocabulary, spelling: string): void {
  let node = vocabulary;
  for (const letter of spelling.split(""))
    node = branchFor(node, letter) ?? addBranch(node, letter);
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
    node: Vocabulary | undefined,
    end: number,
    slips: number,
  ): void {
    if (!node || end > text.length) return;
    const { spelling, branches } = node;
    if (spelling && slips <= slipsAllowedIn(spelling))
      sightings.push({ spelling, start, end, slips });

    const asWritten = branchFor(node, text[end]);
    follow(asWritten, end + 1, slips);
    if (!canSlipAgain(slips, start, end)) return;

    // The text has a letter too many, lacks one, or has the wrong one.
    follow(branchFor(node, text[end + 1]), end + 2, slips + 1);
    for (const branch of branches) {
      if (branch === asWritten) continue;
      follow(branch, end, slips + 1);
      follow(branch, end + 1, slips + 1);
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
  { letters, branches }: Vocabulary,
  letter: string | undefined,
): Vocabulary | undefined {
  const position = letter ? letters.indexOf(letter) : -1;
  return position === -1 ? undefined : branches[position];
}

function addBranch(node: Vocabulary, letter: string): Vocabulary {
  const branch = emptyVocabulary();
  node.letters += letter;
  node.branches.push(branch);
  return branch;
}

/** Two letters may always be missing from the start of a line, where a label curves out of sight. */
function canSlipAgain(slips: number, start: number, end: number): boolean {
  if (slips === 0) return true;
  return (
    slips === 1 && (end === 0 || end - start >= LETTERS_BEFORE_SECOND_SLIP)
  );
}

function slipsAllowedIn({ length }: string): number {
  if (length >= MIN_LETTERS_FOR_TWO_SLIPS) return 2;
  return length >= MIN_LETTERS_FOR_ONE_SLIP ? 1 : 0;
}
