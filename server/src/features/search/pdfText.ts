import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { holdsRightToLeft, mendLigatures } from './ligatures';
import type { PageText } from './passages';
import { inReadingOrder } from './readingOrder';

// pdf.js cannot list a page's glyphs without this, and Node 20 lacks it.
// eslint-disable-next-line no-extend-native -- Only the isolated reader loads this file.
Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
  value(this: ArrayBuffer, length: number): ArrayBuffer {
    return this.slice(0, length);
  },
});

type PdfPage = Awaited<ReturnType<Awaited<ReturnType<typeof getDocumentProxy>>['getPage']>>;

/** What each glyph stands for, in the order drawn. A number among the glyphs is a gap. */
async function glyphsOf(page: PdfPage): Promise<string[]> {
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  const shown = argsArray.filter((_, index) => fnArray[index] === OPS.showText) as [(number | { unicode: string })[]][];
  return shown.flatMap(([glyphs]) => glyphs.map((glyph) => (typeof glyph === 'number' ? '' : glyph.unicode)));
}

async function textOf(page: PdfPage): Promise<string> {
  const { items } = await page.getTextContent({ disableNormalization: true });
  const drawn = items.filter((item) => 'str' in item);
  const texts = drawn.map(({ str }) => str);
  const mended = texts.some(holdsRightToLeft) ? mendLigatures(texts, await glyphsOf(page)) : texts;
  const pieces = drawn.map(({ transform, width, height, hasEOL }, index) => ({
    text: mended[index] ?? '',
    left: Number(transform[4]),
    width,
    height,
    endsLine: hasEOL,
  }));
  return inReadingOrder(pieces).normalize('NFKC');
}

export async function pdfText(bytes: Buffer): Promise<PageText[]> {
  // No picture is this small, so none is decoded.
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { maxImageSize: 0 });
  const pages: PageText[] = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    pages.push({ page: number, text: await textOf(page) });
    page.cleanup();
  }
  return pages;
}
