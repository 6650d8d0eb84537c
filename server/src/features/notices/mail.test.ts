import { expect, test } from 'vitest';
import { itemsOf, startLegalTeam } from '../../../../dev/testing/legalTeam';
import { openMailbox } from '../../../../dev/server/mailbox';
import { busyEmployee } from '../../../../dev/testing/busyEmployee';
import { sql } from '../../db/sql';

const { server, db, officer, assignedCase, jobsDone } = await startLegalTeam();

async function mailsTo({ email }) {
  await jobsDone();
  return server.mails.filter(({ to }) => to === email);
}

test('an assignment is mailed with the case’s number and a link, and nothing else of it', async () => {
  const { lawyer, legalCase } = await assignedCase({ title: 'Secret', opposingParty: 'Secret', courtRef: 'Secret' });
  const mails = await mailsTo(lawyer);
  expect(mails).toMatchObject([
    {
      subject: `Case ${legalCase.number} was assigned to you`,
      text: expect.stringContaining(`http://localhost/cases/${legalCase.id}`),
    },
  ]);
  expect(JSON.stringify(mails)).not.toContain('Secret');
});

test('mail about leave and appointments holds no health detail', async () => {
  const { admin, manager, employee, appointment, leave } = await busyEmployee(server);
  await manager.post(`/leave-requests/${leave.id}/reject`, { comment: 'Secret doubts' });
  await admin.post(`/appointments/${appointment.id}/cancel`);

  const mails = [await mailsTo(manager), await mailsTo(employee)];
  expect(mails.map(({ length }) => length)).toEqual([1, 2]);
  expect(JSON.stringify(mails)).not.toContain('Secret');
});

test('a kind of mail that is turned off still reaches the inbox', async () => {
  const lawyer = await server.person(['lawyer']);
  await lawyer.patch('/me/mail', { assignments: false, digest: false });
  await lawyer.patch('/me/mail', { digest: true });
  await officer.post('/cases', { title: 'Claim', lawyerId: lawyer.id });

  expect(await lawyer.get('/me/mail')).toMatchObject({ assignments: false, digest: true, leaveRequests: true });
  expect(await mailsTo(lawyer)).toEqual([]);
  expect(await itemsOf(lawyer, '/notices')).toHaveLength(1);
});

test('nobody is mailed about their own action', async () => {
  const both = await server.person(['lawyer', 'legal_officer']);
  await both.post('/cases', { title: 'Claim', lawyerId: both.id });
  expect(await mailsTo(both)).toEqual([]);
});

test('a change whose commit fails sends nothing', async () => {
  await db.sequelize.query(`
    CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE EXCEPTION ''Doomed''; END';
    CREATE CONSTRAINT TRIGGER doomed AFTER INSERT ON cases INITIALLY DEFERRED
      FOR EACH ROW WHEN (NEW.title = 'Doomed') EXECUTE FUNCTION fail()`);
  const lawyer = await server.person(['lawyer']);

  expect((await officer.raw.post('/cases', { title: 'Doomed', lawyerId: lawyer.id })).status).toBe(500);
  expect(await mailsTo(lawyer)).toEqual([]);
  expect(await itemsOf(lawyer, '/notices')).toEqual([]);
});

test('with SMTP down the action succeeds, and the mail goes out later', async ({ onTestFinished }) => {
  await server.site.mailbox.close();
  const { lawyer } = await assignedCase();
  const failedJobs = () => db.all(sql`SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL`);
  await expect.poll(failedJobs, { timeout: 15_000 }).toHaveLength(1);

  const mailbox = await openMailbox({ port: server.site.mailbox.port });
  onTestFinished(mailbox.close);
  await jobsDone();
  expect(mailbox.mails).toMatchObject([{ to: lawyer.email }]);
});
