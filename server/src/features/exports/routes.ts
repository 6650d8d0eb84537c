import { randomUUID } from 'node:crypto';
import { EXPORT_ROLES, formatQuery } from '@docketwell/domain';
import { route, type Route } from '../../http/route';
import { audit } from '../audit/record';
import { permittedKind } from '../spreadsheets/kinds';
import { sendSheet } from '../spreadsheets/sendSheet';
import { RECORD_READERS } from './records';

export const exportRoutes: Route[] = [
  route('GET /exports/:kind', Object.values(EXPORT_ROLES), async (call, input) => {
    const kind = permittedKind(call, input, EXPORT_ROLES);
    const { format } = input.query(formatQuery);
    const records = await RECORD_READERS[kind](call, input.query);

    const fileName = `${kind}-${call.today}.${format}`;
    // Admins read this entry. A filter, or even a count of rows, would tell them something about the cases.
    await audit(call, { entity: 'export', entityId: randomUUID(), action: 'export', after: { fileName } });
    await sendSheet(input.res, fileName, { kind, purpose: 'export', format, records });
  }),
];
