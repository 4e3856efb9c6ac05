import { compareText } from '../days';
import type { Day } from '../days';

type Noted = { day: Day; note: string | null };

/** A stretch of a note, and whether it is one of the words sought. */
export type NotePiece = { text: string; isMatch: boolean };

// Letter case, accents, wide forms and curly apostrophes make no difference to a search.
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\ufe0f/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/ς/g, 'σ');
}

function wordsOf(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

/** Prepares notes once, for a search that finds those holding every word typed, newest first. */
export function indexNotes<Entry extends Noted>(
  entries: readonly Entry[],
): (query: string) => Entry[] {
  const notes = entries
    .flatMap((entry) => (entry.note ? [{ entry, folded: fold(entry.note) }] : []))
    .sort((a, b) => compareText(b.entry.day, a.entry.day));

  return (query) => {
    const words = wordsOf(query);
    return notes
      .filter(({ folded }) => words.every((word) => folded.includes(word)))
      .map(({ entry }) => entry);
  };
}

export function markMatches(note: string, query: string): NotePiece[] {
  const characters = [...note];
  const folded = characters.map(fold);
  const whole = folded.join('');
  const matched = new Array<boolean>(whole.length).fill(false);
  for (const word of wordsOf(query)) {
    for (let at = whole.indexOf(word); at >= 0; at = whole.indexOf(word, at + 1)) {
      matched.fill(true, at, at + word.length);
    }
  }

  const pieces: NotePiece[] = [];
  let at = 0;
  for (const [index, text] of characters.entries()) {
    const last = pieces.at(-1);
    const isMatch = matched[at] === true;
    // An accent folds to nothing, and stays with its letter.
    if (last && (last.isMatch === isMatch || folded[index] === '')) last.text += text;
    else pieces.push({ text, isMatch });
    at += folded[index]!.length;
  }
  return pieces;
}
