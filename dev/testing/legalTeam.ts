import { afterAll, expect } from 'vitest';
import { sql } from '../../server/src/db/sql';
import { pngFile } from './files';
import { startTestServer } from './testServer';

/** A server for one test file, with an officer and the steps that legal tests share. */
export async function startLegalTeam(options = {}) {
  // 05:00 in New York, so that no digest goes out unless a test moves the clock.
  const server = await startTestServer({ startAt: '2027-03-01T10:00:00Z', ...options });
  afterAll(server.stop);
  const { db } = server.runtime;
  const officer = await server.person(['legal_officer']);

  return {
    server,
    db,
    officer,

    /** A case with a lawyer who holds no other. */
    async assignedCase(fields = {}) {
      const lawyer = await server.person(['lawyer']);
      const legalCase = await officer.post('/cases', { title: 'Claim', lawyerId: lawyer.id, ...fields });
      return { lawyer, legalCase, caseId: legalCase.id, path: `/cases/${legalCase.id}` };
    },

    jobsDone: () =>
      expect.poll(() => db.all(sql`SELECT task_identifier FROM graphile_worker.jobs`), { timeout: 25_000 }).toEqual([]),
  };
}

export const procedure = (fields = {}) => ({
  kind: 'hearing',
  date: '2027-03-01',
  description: 'Adjourned',
  ...fields,
});

export const attach = (client, place, file = pngFile(), headers?) =>
  client.upload('/documents', { title: 'Exhibit', ...place }, file, headers);

/** A whole list, read two items at a time so that every use also tries its paging. */
export async function itemsOf(client, path, cursor?) {
  const query = new URLSearchParams({ limit: '2', ...(cursor && { cursor }) });
  const { items, nextCursor } = await client.get(`${path}${path.includes('?') ? '&' : '?'}${query}`);
  return nextCursor ? [...items, ...(await itemsOf(client, path, nextCursor))] : items;
}

export const fieldOf = async (client, path, field) => (await itemsOf(client, path)).map((item) => item[field]);
