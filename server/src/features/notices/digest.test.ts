import { expect, test } from 'vitest';
import { startLegalTeam } from '../../../../dev/testing/legalTeam';
import { busyEmployee } from '../../../../dev/testing/busyEmployee';
import { startServer } from '../../server';
import { openServices } from '../../services';
import { queueMorningDigests } from './digest';

const { server, officer, assignedCase, jobsDone } = await startLegalTeam();

const { employee } = await busyEmployee(server);
const lawyer = await server.person(['lawyer']);
for (const day of ['02', '03', '04', '05', '10']) {
  await officer.post('/cases', { title: 'Secret', lawyerId: lawyer.id, firstHearingDate: `2027-03-${day}` });
}
const closed = await assignedCase({ firstHearingDate: '2027-03-03' });
await officer.post(`${closed.path}/status`, { status: 'Closed' });
const muted = await assignedCase({ firstHearingDate: '2027-03-03' });
await muted.lawyer.patch('/me/mail', { digest: false });

test('two servers send one digest, from 07:00 local time, to each person who has something due', async ({
  onTestFinished,
}) => {
  const { settings, log, clock } = server.runtime;
  const second = await startServer({ ...(await openServices(settings, log)), clock }, {});
  onTestFinished(second.stop);

  async function digestsBy(time) {
    server.travelTo(`2027-03-03T${time}:00-05:00`);
    await Promise.all([server.runtime, second.runtime].map(queueMorningDigests));
    await jobsDone();
    return server.mails.filter(({ subject }) => subject === 'Your day in Docketwell');
  }

  expect(await digestsBy('06:45')).toEqual([]);
  expect(await digestsBy('07:00')).toHaveLength(3);
  const digests = await digestsBy('07:15');
  expect(digests).toHaveLength(3);
  expect(Object.fromEntries(digests.map(({ to, text }) => [to, text.split('\n\n')[0].split('\n')]))).toEqual({
    [lawyer.email]: [
      'Overdue: C-2027-0001',
      'Today: C-2027-0002',
      'Tomorrow: C-2027-0003',
      'In seven days: C-2027-0005',
    ],
    [officer.email]: expect.arrayContaining(['Today: C-2027-0002, C-2027-0007']),
    [employee.email]: ['You have an appointment tomorrow.'],
  });
  expect(JSON.stringify(digests)).not.toContain('Secret');
});
