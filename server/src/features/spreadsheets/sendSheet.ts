import { SHEET_MIME_TYPES } from '@docketwell/domain';
import type { Response } from 'express';
import { writeSheet, type SheetContent } from './writeSheet';

export async function sendSheet(res: Response, fileName: string, content: SheetContent): Promise<void> {
  const bytes = await writeSheet(content);
  res.attachment(fileName).type(SHEET_MIME_TYPES[content.format]).send(bytes);
}
