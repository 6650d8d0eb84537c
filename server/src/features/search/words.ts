import { foldText } from '@docketwell/domain';

// These scripts put no space between words, so each sign counts as one, and a typed run of them is a phrase.
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]`;
const WORD = new RegExp(
  String.raw`${UNSPACED}\p{M}*|[\p{L}\p{N}](?:(?!${UNSPACED})[\p{L}\p{N}\p{M}\u200b-\u200f]){0,99}`,
  'gu',
);

/** Folding can turn one sign into several words, as it does ½, so the text is split before and after. */
export function wordsOf(text: string): string[] {
  return foldText(text.match(WORD)?.join(' ') ?? '').match(WORD) ?? [];
}

export interface PlacedWord {
  word: string;
  start: number;
  end: number;
}

/** The same words, each with its place in the text as it was written. */
export function placedWordsOf(text: string): PlacedWord[] {
  return [...text.matchAll(WORD)].flatMap(({ 0: written, index: start }) =>
    wordsOf(written).map((word) => ({ word, start, end: start + written.length })),
  );
}

/** What a `words` column stores: a space on each side of every word, and two between fields, which no phrase crosses. */
export function storedWords(...fields: (string | null)[]): string {
  return fields.map((field) => (field ? ` ${wordsOf(field).join(' ')} ` : '')).join('');
}
