import { EXPORT_TOO_LARGE, refuse, SHEET_MIME_TYPES } from '@docketwell/domain';
import type { Response } from 'express';
import { runIsolated } from '../../isolation/runIsolated';
import { writeSheet, type SheetContent } from './writeSheet';

const WRITER = new URL('workbookWriter', import.meta.url);
const LIMITS = { maxSeconds: 50, maxBytes: 1536 * 1024 * 1024 };

/** A long workbook takes seconds to write, during which this process could answer nobody. */
async function writeApart(input: SheetContent): Promise<Uint8Array> {
  return (await runIsolated<SheetContent, Uint8Array>(WRITER, { input, limits: LIMITS })) ?? refuse(EXPORT_TOO_LARGE);
}

export async function sendSheet(res: Response, fileName: string, content: SheetContent): Promise<void> {
  const bytes = await (content.format === 'xlsx' ? writeApart(content) : writeSheet(content));
  res.attachment(fileName).type(SHEET_MIME_TYPES[content.format]).send(bytes);
}
