import { formatQuery, IMPORT_ROLES, IMPORT_TOO_LARGE, importOptions, MAX_IMPORT_BYTES } from '@docketwell/domain';
import { authorize, route, type Route } from '../../http/route';
import { withUpload } from '../../http/upload';
import { permittedKind } from '../spreadsheets/kinds';
import { sendSheet } from '../spreadsheets/sendSheet';
import { readUpload } from './readUpload';
import { runImport } from './service';

const LIMIT = { maxBytes: MAX_IMPORT_BYTES, tooLarge: IMPORT_TOO_LARGE };
const IMPORTING_ROLES = Object.values(IMPORT_ROLES);

export const importRoutes: Route[] = [
  route('POST /imports/:kind', IMPORTING_ROLES, (call, input) => {
    const kind = permittedKind(call, input, IMPORT_ROLES);
    return withUpload(call.files, input, LIMIT, async ({ path }) => {
      // Saving a long file can outlast the limit on a silent connection.
      input.res.setTimeout(0);
      const options = input.body(importOptions);
      const sheet = await readUpload({ path, kind, dateOrder: options.dateOrder });
      // A transfer can take minutes, and what counts is the caller's access once the file is read.
      return runImport(await authorize(call, input.req, [IMPORT_ROLES[kind]]), kind, sheet, options);
    });
  }),

  route('GET /imports/:kind/template', IMPORTING_ROLES, (call, input) => {
    const kind = permittedKind(call, input, IMPORT_ROLES);
    const { format } = input.query(formatQuery);
    return sendSheet(input.res, `${kind}-template.${format}`, { kind, purpose: 'template', format, records: [] });
  }),
];
