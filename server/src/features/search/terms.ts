import { allOf, sql, type Sql } from '../../db/sql';
import { wordsOf } from './words';

/** Words that must follow one another: a single one, a quoted phrase, or the parts of a number such as 412/2025. */
export interface Term {
  words: string[];
  /** Its last word may still be being typed. */
  open: boolean;
}

const QUOTATION_MARKS = /[“”„«»]/g;
const QUOTED_OR_BARE = /"[^"]*("?)|[^\s"]+/g;

export function termsOf(typed: string): Term[] {
  return [...typed.replace(QUOTATION_MARKS, '"').matchAll(QUOTED_OR_BARE)]
    .map(([text, closingQuote]) => ({ words: wordsOf(text), closingQuote }))
    .filter(({ words }) => words.length > 0)
    .map(({ words, closingQuote }, index, all) => ({ words, open: !closingQuote && index === all.length - 1 }));
}

export function singleWordsOf(terms: Term[]): Term[] {
  return terms.flatMap(({ words, open }) =>
    words.map((word, index) => ({ words: [word], open: open && index === words.length - 1 })),
  );
}

// A word holds only letters and digits, so neither LIKE nor tsquery finds an operator in it.

/** Every term stands in this `words` column. */
export function holdsTerms(column: Sql, terms: Term[]): Sql {
  return allOf(...terms.map(({ words, open }) => sql`${column} LIKE ${`% ${words.join(' ')}${open ? '' : ' '}%`}`));
}

/** Asks the text index for the entries `e` of one volume that hold all the words, in whatever order. */
export function filedUnder(volume: Sql, terms: Term[]): Sql {
  const lexemes = singleWordsOf(terms).map(({ words, open }) => `#_${words.join()}${open ? ':*' : ''}`);
  return sql`search_lexemes(search_volume(e.position), e.words) @@ replace(${lexemes.join(' & ')}, '#', ${volume}::text)::tsquery`;
}
