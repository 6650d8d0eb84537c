import { expect, test } from 'vitest';
import { startCompany } from './testing/access/company';
import { send } from './testing/access/row';
import { secretsIn, secretsOf, secretsOpenTo, textOf } from './testing/access/secrets';
import { ACCESS_TABLE } from './testing/access/table';

const company = await startCompany();
const { server, people } = company;
const secrets = secretsOf(company);

async function everythingReadBy(person) {
  let text = '';
  for (const row of ACCESS_TABLE.filter(({ method }) => method === 'GET')) {
    text += await textOf(await send(person, row, await row.prepare(company, person)));
  }
  return text;
}

test.for(Object.keys(people))(
  'the %s finds what is theirs to see, and nothing else, in all that they can read',
  async (name) => {
    expect(secretsIn(secrets, await everythingReadBy(people[name]))).toEqual(secretsOpenTo(secrets, name));
  },
);

test('counts and calendar dots tell a former lawyer or manager no more than they tell a stranger', async () => {
  async function figuresFor(person) {
    const paths = ['/home', '/cases/counts', '/agenda/days?from=2027-03-01&to=2027-03-31'];
    return (await Promise.all(paths.map((path) => person.raw.get(path)))).map(({ body }) => body);
  }

  for (const [current, former, stranger] of [
    [people.lawyer, people.formerLawyer, people.otherLawyer],
    [people.manager, people.formerManager, people.otherManager],
  ]) {
    const nothing = await figuresFor(stranger);
    expect(JSON.stringify(nothing)).not.toMatch(/[1-9]/);
    expect(await figuresFor(former)).toEqual(nothing);
    expect(await figuresFor(current)).not.toEqual(nothing);
  }
});

test('holding every role adds nothing to what each of them gives', async () => {
  const person = await server.person(['legal_officer', 'lawyer', 'manager', 'admin']);

  expect(new Set(secretsIn(secrets, await everythingReadBy(person)))).toEqual(
    new Set([...secretsOpenTo(secrets, 'officer'), ...secretsOpenTo(secrets, 'admin')]),
  );
});

test('nobody marks another person’s notice as read', async () => {
  const [notice] = (await people.employee.get('/notices')).items;

  await people.colleague.post(`/notices/${notice.id}/read`);

  expect((await people.employee.get('/notices')).items[0]).toMatchObject({ id: notice.id, readAt: null });
});

test('e-mails tell of a case’s number and of nothing else', async () => {
  await company.jobsDone();

  const mailed = server.mails.map(({ subject, text }) => subject + text).join();
  expect(secretsIn(secrets, mailed)).toEqual(['the case’s existence']);
});

test('the log holds nothing that was written, read or searched for', async () => {
  await everythingReadBy(people.officer);

  const log = JSON.stringify(server.logs);
  expect(log).toContain('GET /search');
  expect(log).not.toMatch(/privileged|@example/i);
  expect(secretsIn(secrets, log)).toEqual([]);
});
