import { expect, test, vi } from 'vitest';
import { signIn } from '../../dev/testing/signIn';
import { callersOf } from './testing/access/callers';
import { startCompany } from './testing/access/company';
import { listenForHints } from './testing/hints';

const company = await startCompany();
const { server, legalCase } = company;
const callers = await callersOf(company);
const [signedIn, outsiders] = [true, false].map((wanted) =>
  callers.filter(({ standing }) => !!standing === wanted).map((caller) => [caller.name, caller]),
);

/** The hints that the work sends to a person. A last hint of the test's own shows that all of them have come. */
async function hintsFrom(work, person) {
  const { hints } = await listenForHints(server, person);
  await work();
  await person.get('/me');
  server.runtime.live.hint([person.id], { topic: 'last' });
  await expect.poll(() => hints, { interval: 5 }).toContainEqual({ topic: 'last' });
  return hints.filter(({ topic }) => topic !== 'last');
}

test.for(outsiders)('a socket is refused to %s', async ([, { person }]) => {
  await expect(listenForHints(server, person)).rejects.toThrow('signed_out');
});

test.for(signedIn)('%s hears of a case only if they can see it, and then only its id', async ([, caller]) => {
  const writer = await server.person(['legal_officer']);
  const write = () => writer.post(`/cases/${legalCase.id}/messages`, { body: 'Privileged news' });

  const hints = await caller.during(() => hintsFrom(write, caller.person));

  const onTheCase = ['officer', 'lawyer'].includes(caller.standing);
  expect(hints).toEqual(onTheCase ? [{ topic: 'legal', caseId: legalCase.id }] : []);
});

test.for(Object.keys(company.people))(
  '%s hears of a booking or a leave request only if they can see it',
  async (name) => {
    const hears = async (work) => (await hintsFrom(work, company[name])).length > 0;

    expect(await hears(company.newAppointment)).toBe(['employee', 'admin'].includes(name));
    expect(await hears(company.newLeave)).toBe(['employee', 'manager', 'admin'].includes(name));
  },
);

test('a sign-out while the socket is being admitted ends it too', async () => {
  const { accessToken, refreshToken } = (await signIn(server, await server.person(['legal_officer']))).body;
  const { db } = server.runtime;
  const { first } = db;
  await company.jobsDone();
  vi.spyOn(db, 'first').mockImplementationOnce(async (sessionLookup) => {
    const caller = await first(sessionLookup);
    await server.anonymous.post('/auth/sign-out', { refreshToken });
    await server.anonymous.get('/health');
    return caller;
  });

  const { socket } = await listenForHints(server, { token: () => accessToken });

  await expect.poll(() => socket.active).toBe(false);
});
