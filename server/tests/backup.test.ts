import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { launch, runAdmin } from './testing/processes';
import { scanFile } from './testing/scan';
import { openSite } from './testing/site';

const manual = await readFile(new URL('../../docs/operating.md', import.meta.url), 'utf8');

/** Runs the manual's own block of commands that names this program. */
function followManual(program, env) {
  const commands = manual.match(/(?<=```sh\n)[^`]*/g).find((block) => block.includes(program));
  return promisify(exec)(`set -e\n${commands}`, { env: { ...process.env, ...env } });
}

test('a backup of a running server, restored as the manual says, holds its records, files and sign-ins', async () => {
  const BACKUP = await mkdtemp(join(tmpdir(), 'docketwell-backup-'));
  onTestFinished(() => rm(BACKUP, { recursive: true }));
  const original = await openSite();
  const officer = await original.person(await launch(original.env), ['legal_officer']);
  const { id: caseId } = await officer.post('/cases', { title: 'دعوى أحمد' });
  const file = scanFile();
  const document = await officer.upload('/documents', { caseId, title: 'Scan' }, file);
  const paths = ['/cases?q=احمد', '/search?q=احمد', `/cases/${caseId}/documents`, `/cases/${caseId}/history`];
  const readAll = (client) => Promise.all(paths.map((path) => client.get(path)));
  const before = await readAll(officer);

  await followManual('pg_dump', { ...original.env, BACKUP });
  const copy = await openSite({ SECRET_KEY: original.env.SECRET_KEY });
  await followManual('pg_restore', { ...copy.env, BACKUP });

  expect(await runAdmin(copy.env, 'verify-files')).toEqual({ code: 0, output: '1 checked, 0 damaged\n' });
  const restored = officer.at(await launch(copy.env));
  expect(await readAll(restored)).toEqual(before);
  expect(file.bytes.equals(await restored.get(`/documents/${document.id}/content`))).toBe(true);
  expect((await restored.post('/cases', { title: 'Appeal' })).number).toMatch(/-0002$/);
  await expect(copy.query('DELETE FROM audit_entries')).rejects.toThrow('Audit entries cannot be changed');
});
