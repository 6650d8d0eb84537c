import { Readable } from 'node:stream';
import { formatDate, type Document, type DocumentPlace } from '@docketwell/domain';
import { grayscale, PageSizes, PDFDocument, StandardFonts } from 'pdf-lib';
import type { Call } from '../../server/src/call';
import { addDocument } from '../../server/src/features/documents/service';

/** The standard PDF fonts hold only Western European letters. */
export interface Paper {
  title: string;
  paragraphs: string[];
}

export const paper = (title: string, ...paragraphs: string[]): Paper => ({ title, paragraphs });

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 72;

async function toPdf({ title, paragraphs }: Paper, letterhead: string): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const font = pdf.embedStandardFont(StandardFonts.TimesRoman);
  const bold = pdf.embedStandardFont(StandardFonts.TimesRomanBold);
  const column = { x: MARGIN, maxWidth: PAGE_WIDTH - 2 * MARGIN };
  const top = PAGE_HEIGHT - MARGIN;

  const page = pdf.addPage(PageSizes.A4);
  page.drawText(letterhead, { ...column, y: top, font, size: 10, color: grayscale(0.35) });
  page.drawRectangle({ x: MARGIN, y: top - 12, width: column.maxWidth, height: 0.5, color: grayscale(0.35) });
  page.drawText(title, { ...column, y: top - 56, font: bold, size: 20 });
  page.drawText(paragraphs.join(' \n \n'), { ...column, y: top - 96, font, size: 13, lineHeight: 19 });
  return Buffer.from(await pdf.save());
}

export async function uploadPaper(call: Call, place: DocumentPlace, source: string, content: Paper): Promise<Document> {
  const bytes = await toPdf(content, `${source}  ·  ${formatDate(call.today, 'd MMMM yyyy')}`);
  const file = await call.files.receive(Readable.from(bytes));
  return addDocument(call, { ...place, title: content.title, fileName: `${content.title}.pdf` }, file);
}
