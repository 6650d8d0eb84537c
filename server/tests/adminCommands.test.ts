import { appendFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { launch, runAdmin } from './testing/processes';
import { scanFile } from './testing/scan';
import { openSite } from './testing/site';

test('invite makes the first admin on an empty database, and restores one who was deactivated', async () => {
  const site = await openSite();
  const invite = () => runAdmin(site.env, 'invite', 'Ada@Example.com', 'Ada Byron');

  expect(await invite()).toEqual({ code: 0, output: expect.stringContaining('ada@example.com is an admin') });
  const server = await launch(site.env);
  await expect.poll(() => site.mailsTo('ada@example.com')).toHaveLength(1);
  const ada = await site.signIn(server, 'ada@example.com');
  expect(ada).toMatchObject({ fullName: 'Ada Byron', roles: ['admin'] });

  const rival = await site.person(server, ['admin']);
  await rival.patch(`/users/${ada.id}`, { active: false, roles: ['employee'] });
  expect(await invite()).toMatchObject({ code: 0 });
  expect(await site.signIn(server, 'ada@example.com')).toMatchObject({ id: ada.id, roles: ['employee', 'admin'] });
});

test('a mistyped command or e-mail is explained', async () => {
  const { env } = await openSite();

  expect(await runAdmin(env, 'invite')).toEqual({ code: 1, output: expect.stringMatching(/^Use one of/) });
  expect(await runAdmin(env, 'invite', 'ada', 'Ada')).toEqual({
    code: 1,
    output: 'Enter an e-mail address such as name@company.com.\n',
  });
});

test('verify-files names each file that is missing or changed, also of a deleted document', async () => {
  const site = await openSite();
  const officer = await site.person(await launch(site.env), ['legal_officer']);
  const { id: caseId } = await officer.post('/cases', { title: 'Claim' });
  const upload = () => officer.upload('/documents', { caseId, title: 'Scan' }, scanFile());
  const [missing, changed] = await Promise.all([upload(), upload(), upload()]);
  await officer.delete(`/documents/${changed.id}`);

  await rm(join(site.env.STORAGE_DIR, missing.storageKey));
  await appendFile(join(site.env.STORAGE_DIR, changed.storageKey), '!');
  const { code, output } = await runAdmin(site.env, 'verify-files');

  expect(code).toBe(1);
  expect(output.trim().split('\n').sort()).toEqual([
    '3 checked, 2 damaged',
    `changed: ${changed.storageKey} (document ${changed.id})`,
    `missing: ${missing.storageKey} (document ${missing.id})`,
  ]);
});
