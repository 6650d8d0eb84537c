import { storedWords } from './words';

/** A piece of a document's text, short enough to cut an excerpt from on every search. */
export interface Passage {
  position: number;
  /** Word files have no fixed pages. */
  page: number | null;
  text: string;
  words: string;
}

export type PageText = Pick<Passage, 'page' | 'text'>;

const MAX_CHARACTERS = 2_000_000;
// A tsvector holds 1 MB of distinct words, each with its volume's number in front.
const MAX_VOCABULARY_BYTES = 1_000_000;
const BYTES_FOR_VOLUME = 8;

const SPACE_OR_UNSTORABLE = /[\s\p{Cc}\p{Cs}]+/gu;
const SOFT_HYPHEN = /\u00ad\s*/g;
const UP_TO_A_SPACE = /.{1,1000}(?: |$)|.{1,1000}/gu;

/** Leaves out the end of a text that is too long to index. */
export function passagesOf(pages: PageText[]): Passage[] {
  const passages: Passage[] = [];
  const vocabulary = new Set<string>();
  let [characters, vocabularyBytes] = [0, 0];

  for (const { page, text: pageText } of pages) {
    const flowing = pageText.replace(SOFT_HYPHEN, '').replace(SPACE_OR_UNSTORABLE, ' ');
    for (const [text] of flowing.matchAll(UP_TO_A_SPACE)) {
      const words = storedWords(text);
      for (const word of words.split(' ')) {
        if (!vocabulary.has(word)) vocabularyBytes += Buffer.byteLength(word) + BYTES_FOR_VOLUME;
        vocabulary.add(word);
      }
      characters += text.length;
      if (characters > MAX_CHARACTERS || vocabularyBytes > MAX_VOCABULARY_BYTES) return passages;
      if (words.trim()) passages.push({ position: passages.length, page, text, words });
    }
  }
  return passages;
}
