import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import {
  DOCUMENT_TOO_LARGE,
  documentInput,
  downloadName,
  LEGAL_ROLES,
  MAX_DOCUMENT_BYTES,
  pageQuery,
  parseInput,
  ROLES,
} from '@docketwell/domain';
import { authorize, createRoute, route, withoutBlanks, type Route } from '../../http/route';
import { withUpload } from '../../http/upload';
import { listCaseDocuments, listOpenings, readDocument } from './presenter';
import { addDocument, deleteDocument, openDocument } from './service';

const LIMIT = { maxBytes: MAX_DOCUMENT_BYTES, tooLarge: DOCUMENT_TOO_LARGE };

export const documentRoutes: Route[] = [
  createRoute('POST /documents', ROLES, (call, input) =>
    withUpload(call.files, input, LIMIT, async (upload) => {
      // A transfer can take minutes, and what counts is the caller's access when the file has arrived.
      const onArrival = await authorize(call, input.req, ROLES);
      const fields = { fileName: upload.name, ...withoutBlanks(input.req.body as object) };
      return addDocument(onArrival, parseInput(documentInput, fields), upload);
    }),
  ),

  route('GET /documents/:id/content', ROLES, async (call, { id, res }) => {
    const document = await openDocument(call, id());
    const file = await open(call.files.pathOf(document.storageKey));
    res.attachment(downloadName(document)).type(document.mimeType).set('Content-Length', String(document.sizeBytes));
    await pipeline(file.createReadStream(), res);
  }),

  route('GET /cases/:id/documents', LEGAL_ROLES, (call, { id, query }) =>
    listCaseDocuments(call, id(), query(pageQuery)),
  ),
  route('GET /documents/:id', ROLES, (call, { id }) => readDocument(call, id())),
  route('GET /documents/:id/openings', ROLES, (call, { id, query }) => listOpenings(call, id(), query(pageQuery))),
  route('DELETE /documents/:id', ROLES, (call, { id }) => deleteDocument(call, id())),
];
