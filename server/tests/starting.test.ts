import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { databaseUrl, dropDatabase } from '../../dev/server/databases';
import { failToStart, launch, runAdmin } from './testing/processes';
import { relayDatabase } from './testing/relay';
import { openSite } from './testing/site';

const oneSentence = (words) => ({ code: 1, output: expect.stringMatching(new RegExp(`^.*${words}.*\\.\\n$`)) });

test('every wrong setting is named at once, and its value is not shown', async () => {
  const wrong = {
    DATABASE_URL: 'mysql://user:hunter2@localhost/docketwell',
    SMTP_URL: 'localhost:25',
    MAIL_FROM: 'Docketwell',
    SECRET_KEY: 'hunter2',
    PUBLIC_URL: 'http://docketwell.example.com',
    TIME_ZONE: 'IST',
    STORAGE_DIR: '',
    PORT: '70000',
    TRUST_PROXY: 'true',
  };

  const { code, output } = await failToStart(wrong);

  expect(code).toBe(1);
  expect(output.match(/^\S+/gm)).toEqual(Object.keys(wrong));
  expect(output).not.toContain('hunter2');
});

test('an address, zone, folder or port that cannot be used stops the start with the name of its setting', async () => {
  const { env } = await openSite();
  const away = await relayDatabase(env);
  away.cut();

  const faults = [
    ['DATABASE_URL', away.url],
    ['DATABASE_URL', `postgres://user:100%@127.0.0.1:${away.port}/docketwell`],
    ['SMTP_URL', 'smtp:localhost'],
    // Node still knows this name, and PostgreSQL no longer does.
    ['TIME_ZONE', 'US/Pacific-New'],
    ['STORAGE_DIR', join(process.execPath, 'storage')],
    ['PORT', String(away.port)],
  ];
  await Promise.all(
    faults.map(async ([name, value]) =>
      expect(await failToStart({ ...env, [name]: value })).toEqual(oneSentence(name)),
    ),
  );
});

test('a database that cannot hold every script is refused', async () => {
  const { env, query } = await openSite();
  const [{ name }] = await query(`SELECT current_database() || '_latin' AS name`);
  await query(`CREATE DATABASE ${name} ENCODING 'LATIN1' LOCALE 'C' TEMPLATE template0`);
  onTestFinished(() => dropDatabase(name));

  expect(await failToStart({ ...env, DATABASE_URL: databaseUrl(name) })).toEqual(oneSentence('DATABASE_URL.*UTF8'));
});

test('a database that a newer release migrated is refused', async () => {
  const { env, query } = await openSite();
  await (await launch(env)).signal('SIGTERM');
  await query(`INSERT INTO migrations VALUES ('999-later')`);

  expect(await failToStart(env)).toEqual(oneSentence('newer release.*999-later'));
  expect(await runAdmin(env, 'invite', 'ada@example.com', 'Ada')).toEqual(oneSentence('newer release'));
});
