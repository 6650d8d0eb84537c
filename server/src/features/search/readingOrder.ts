import { holdsRightToLeft } from './ligatures';

/** Text that a PDF draws in one go. Some writers make each Arabic letter a piece of its own. */
export interface Piece {
  text: string;
  left: number;
  width: number;
  height: number;
  endsLine: boolean;
}

/** As a share of the letters' height. */
const WORD_GAP = 0.12;
const INK = /[^\s\p{M}]/u;

const holdsLeftToRight = (text: string): boolean => !holdsRightToLeft(text) && /[\p{L}\p{N}]/u.test(text);

function fromTheLeft(line: Piece[]): string[] {
  let edge = Infinity;
  return line
    .filter(({ text }) => INK.test(text))
    .sort((one, other) => one.left - other.left)
    .flatMap(({ text, left, width, height }) => {
      const apart = left - edge > height * WORD_GAP;
      edge = left + width;
      return apart ? [' ', text] : [text];
    });
}

/** Turns round each stretch that begins and ends with a text of one direction and holds none of the other. */
function turnStretches(
  texts: string[],
  belongs: (text: string) => boolean,
  breaks: (text: string) => boolean,
): string[] {
  const kinds = texts.map((text) => (belongs(text) ? 'x' : breaks(text) ? '|' : ' ')).join('');
  const turned = [...texts];
  for (const { 0: stretch, index } of kinds.matchAll(/x[x ]*x/g)) {
    turned.splice(index, stretch.length, ...texts.slice(index, index + stretch.length).reverse());
  }
  return turned;
}

function readLine(line: Piece[]): string {
  const drawn = line.map(({ text }) => text).join('');
  if (!holdsRightToLeft(drawn)) return drawn;

  const texts = fromTheLeft(line);
  const readsFromTheRight =
    texts.filter(holdsRightToLeft).join('').length * 3 > texts.filter(holdsLeftToRight).join('').length;
  return readsFromTheRight
    ? turnStretches(texts.reverse(), holdsLeftToRight, holdsRightToLeft).join('')
    : turnStretches(texts, holdsRightToLeft, holdsLeftToRight).join('');
}

/** A page's text as it is read, which for Arabic is not the order in which it is drawn. */
export function inReadingOrder(pieces: Piece[]): string {
  const lines: Piece[][] = [[]];
  for (const piece of pieces) {
    lines.at(-1)?.push(piece);
    if (piece.endsLine) lines.push([]);
  }
  return lines.map(readLine).join('\n');
}
