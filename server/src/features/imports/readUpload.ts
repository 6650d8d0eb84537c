import { refuse, WORKBOOK_TOO_LARGE, type ImportKind, type Problem } from '@docketwell/domain';
import { runIsolated } from '../../isolation/runIsolated';
import type { Sheet, SheetSource } from '../spreadsheets/readSheet';

const READER = new URL('sheetReader', import.meta.url);
const LIMITS = { maxSeconds: 30, maxBytes: 768 * 1024 * 1024 };

/** The limits stop a workbook that understates its unpacked size, or whose few cells lie a million rows apart. */
export async function readUpload<Kind extends ImportKind>(input: SheetSource<Kind>): Promise<Sheet<Kind>> {
  const outcome = await runIsolated<SheetSource<Kind>, Sheet<Kind> | Problem>(READER, { input, limits: LIMITS });
  return outcome && 'rows' in outcome ? outcome : refuse(outcome ?? WORKBOOK_TOO_LARGE);
}
