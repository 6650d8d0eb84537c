import { plusDays } from '@docketwell/domain';
import { afterAll, vi } from 'vitest';
import { pngFile } from '../../../../dev/testing/files';
import { BENEFIT } from '../../../../dev/testing/medical';
import { startTestServer } from '../../../../dev/testing/testServer';
import { sql } from '../../../src/db/sql';

export const CLINIC = { name: 'Clinic', type: 'clinic', city: 'Albany', slotMinutes: 30, openHours: '00:00-24:00' };

/** The word is in the file's name and in its bytes. */
const fileHolding = (word) => ({ name: `${word}.png`, bytes: Buffer.concat([pngFile().bytes, Buffer.from(word)]) });

/** All have a manager and a benefit, so that only access can stand in the way of a request. */
async function hirePeople({ person, runtime }) {
  const director = await person(['manager']);
  async function hire(role, manager = director) {
    const hired = await person([role], { managerId: manager.id });
    await runtime.db.Benefit.create({ userId: hired.id, year: 2027, ...BENEFIT });
    return hired;
  }

  const formerManager = await hire('manager');
  return {
    officer: await hire('legal_officer'),
    lawyer: await hire('lawyer'),
    otherLawyer: await hire('lawyer'),
    formerLawyer: await hire('lawyer'),
    employee: await hire('employee', formerManager),
    colleague: await hire('employee'),
    manager: await hire('manager'),
    otherManager: await hire('manager'),
    formerManager,
    admin: await hire('admin'),
  };
}

/** Makers of records for `lawyer` and `employee`. Each kind of private text holds a word that appears nowhere else. */
function recordMakers({ officer, lawyer, employee, admin }, providerId) {
  let made = 0;
  const serial = () => ++made;
  const daysOff = new Map();

  const booking = () => ({
    providerId,
    start: new Date(Date.UTC(2027, 2, 3, serial())).toISOString(),
    reason: 'Check-up',
  });

  function leave({ id }) {
    const taken = daysOff.get(id) ?? 0;
    daysOff.set(id, taken + 1);
    const workingDay = plusDays('2027-03-08', taken + 2 * Math.floor(taken / 5));
    return { startDate: workingDay, endDate: workingDay, reason: 'Flu' };
  }

  return {
    serial,
    booking,
    leave,
    newCase: ({ id } = lawyer) =>
      officer.post('/cases', { title: 'Privileged claim', firstHearingDate: '2027-03-05', lawyerId: id }),
    newProcedure: (caseId, author = lawyer) =>
      author.post(`/cases/${caseId}/procedures`, {
        kind: 'filing',
        date: '2027-02-01',
        description: 'Privileged filing',
        nextActionDate: '2027-02-15',
        nextActionLabel: 'Privileged deadline',
      }),
    newExhibit: (caseId, author = lawyer) =>
      author.upload('/documents', { caseId, title: 'Privileged exhibit' }, fileHolding('Privileged')),
    newAppointment: () => employee.post('/appointments', { ...booking(), reason: 'Palpitations' }),
    newReport: (appointmentId) =>
      admin.upload('/documents', { ownerUserId: employee.id, appointmentId, title: 'Biopsy' }, fileHolding('Biopsy')),
    newLeave: () => employee.post('/leave-requests', { ...leave(employee), reason: 'Migraine' }),
    newCertificate: (leaveRequestId) =>
      employee.upload(
        '/documents',
        { ownerUserId: employee.id, leaveRequestId, title: 'Neurologist' },
        fileHolding('Neurologist'),
      ),
  };
}

async function fillCase({ officer, lawyer, formerLawyer }, make) {
  const legalCase = await make.newCase(formerLawyer);
  const path = `/cases/${legalCase.id}`;
  const procedure = await make.newProcedure(legalCase.id, formerLawyer);
  const exhibit = await make.newExhibit(legalCase.id, formerLawyer);
  await formerLawyer.post(`${path}/messages`, { body: 'Privileged advice', documentId: exhibit.id });
  await officer.post(`${path}/messages`, { body: 'Privileged reply' });
  await officer.patch(path, { version: legalCase.version, lawyerId: lawyer.id });
  const [keyDate] = (await officer.get(`${path}/key-dates`)).items;
  return { legalCase, procedure, exhibit, keyDate };
}

async function fillMedicalFile({ admin, employee, manager }, make) {
  await admin.put(`/users/${employee.id}/benefits/2027`, {
    ...BENEFIT,
    insuranceLimit: '7654.32',
    sickDaysAllowed: 200,
  });
  const [visit, appointment] = [await make.newAppointment(), await make.newAppointment()];
  await admin.put(`/appointments/${visit.id}/outcome`, { status: 'Attended', cost: '1234.56' });
  const report = await make.newReport(visit.id);

  const [leaveRequest, approvedLeave] = [await make.newLeave(), await make.newLeave()];
  const certificate = await make.newCertificate(leaveRequest.id);
  await admin.patch(`/users/${employee.id}`, { managerId: manager.id });
  await manager.post(`/leave-requests/${approvedLeave.id}/approve`, { comment: 'Convalesce' });
  return { appointment, report, leaveRequest, approvedLeave, certificate };
}

/**
 * A server for one test file, with one case and one employee's medical file. The case has passed from `formerLawyer`,
 * who wrote its entries, to `lawyer`. The employee has passed from `formerManager` to `manager`.
 */
export async function startCompany() {
  // 05:00 in New York, so that no digest goes out.
  const server = await startTestServer({ startAt: '2027-03-01T10:00:00Z' });
  afterAll(server.stop);
  const people = await hirePeople(server);
  const provider = await people.admin.post('/providers', CLINIC);
  const make = recordMakers(people, provider.id);
  const noJobs = async () =>
    !(await server.runtime.db.first(sql`SELECT id FROM graphile_worker.jobs WHERE run_at <= now()`));

  return {
    server,
    people,
    provider,
    ...people,
    ...make,
    ...(await fillCase(people, make)),
    ...(await fillMedicalFile(people, make)),
    jobsDone: () => vi.waitUntil(noJobs, { timeout: 60_000 }),
  };
}
