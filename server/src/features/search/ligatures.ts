const LETTER = /(?=\p{L})[\p{sc=Arabic}\p{sc=Hebrew}]/gu;
const RUN = new RegExp(String.raw`(?:${LETTER.source}\P{L}*)+`, 'gu');

const lettersOf = (text: string): string[] => text.match(LETTER) ?? [];

export function holdsRightToLeft(text: string): boolean {
  return lettersOf(text).length > 0;
}

/**
 * A PDF draws Arabic from the left, and pdf.js turns it round letter by letter. That also turns round the letters
 * inside a glyph that stands for several, so السلام comes out as السالم. The page's glyphs show where it happened.
 */
export function mendLigatures(pieces: string[], glyphs: string[]): string[] {
  const asRead = glyphs.flatMap(lettersOf).join('');
  const asMeant = glyphs.flatMap((glyph) => lettersOf(glyph).reverse()).join('');
  let passed = 0;

  return pieces.map((piece) => {
    const mended = piece.replace(RUN, (run) => {
      const drawn = lettersOf(run).reverse().join('');
      const start = asRead.indexOf(drawn, passed);
      const meant = start < 0 ? [] : [...asMeant.slice(start, start + drawn.length)];
      return run.replace(LETTER, (letter) => meant.pop() ?? letter);
    });
    passed += lettersOf(piece).length;
    return mended;
  });
}
