import { expect } from 'vitest';
import { contract, coversEveryMethodOf, gives, key, lists, refused } from './testing/contract';
import { deviceFile } from './testing/device';

const BENEFIT = { insuranceLimit: '5000.00', currency: 'USD', sickDaysAllowed: 3 };
const CLINIC = { name: 'Cedar', type: 'clinic', city: 'Albany', slotMinutes: 30, openHours: '09:00-10:00' };

const attach = (api, place) =>
  api.documents.upload({ title: 'Note', fileName: 'note.png', ...place }, deviceFile(), key(), {});

contract('benefits are set, filled in and copied', async ({ hire }) => {
  const [admin, employee, colleague] = [await hire(['admin']), await hire(['employee']), await hire(['employee'])];

  await gives(employee.benefits.summary(2027), { insurance: null, sickDays: null });
  await admin.benefits.set(employee.id, 2027, BENEFIT);
  await lists(admin.benefits.missing({}), { id: colleague.id });
  await gives(admin.benefits.planCopy(2028), { copied: 1, alreadySet: 0, nothingToCopy: 1 });
  await gives(admin.benefits.copy(2028), { created: 1 });
  await gives(admin.benefits.fill(2028, { ...BENEFIT, sickDaysAllowed: 9 }), { created: 1 });
  await lists(admin.benefits.list({ year: 2028 }), BENEFIT, { sickDaysAllowed: 9 });
  await lists(colleague.benefits.list({ year: 2028 }), { userId: colleague.id });
});

contract('a slot is booked once, and its outcome draws on the insurance', async ({ hire }) => {
  const [admin, employee, colleague] = [await hire(['admin']), await hire(['employee']), await hire(['employee'])];
  await admin.benefits.set(employee.id, 2027, BENEFIT);
  const { id: providerId } = await admin.providers.create(CLINIC, key());
  const [first, second] = (await employee.providers.slots(providerId, '2027-03-02')).items;
  const book = (api, { start }) => api.appointments.book({ providerId, start, reason: 'Cough' }, key());

  const { id } = await book(employee, first);
  await refused(book(colleague, first), 'slot_taken');
  await gives(colleague.appointments.cancel((await book(colleague, second)).id), { status: 'Cancelled' });
  await book(colleague, second);
  await gives(employee.providers.slots(providerId, '2027-03-02'), { unavailable: 'full', nextFreeDate: '2027-03-03' });
  await lists(employee.agenda.list({}), { providerName: 'Cedar', time: '09:00' });
  await refused(colleague.appointments.get(id), 'not_found');

  expect(await admin.appointments.recordOutcome(id, { status: 'Attended', cost: '1200' })).not.toHaveProperty('reason');
  await gives(employee.benefits.summary(2027), { insurance: { used: '1200.00', remaining: '3800.00' } });
  const report = await attach(admin, { ownerUserId: employee.id, appointmentId: id });
  await lists(employee.appointments.own({ view: 'reports' }), { reason: 'Cough', report: { id: report.id } });
  await admin.documents.download(report);
  await lists(employee.documents.openings(report.id, {}), { userId: admin.id });
  await refused(employee.documents.remove(report.id), 'forbidden');

  await admin.providers.update(providerId, { active: false });
  await lists(employee.providers.list({ withInactive: true }));
  await gives(admin.providers.get(providerId), { active: false });
  await lists(admin.appointments.all({ view: 'upcoming', providerId }), { userId: colleague.id });
  await gives(admin.providers.cancelBookings(providerId), { cancelled: 1 });
  await lists(colleague.notices.list({}), { kind: 'appointment_cancelled' });
  expect((await admin.audit.list({ userId: admin.id })).items).toHaveLength(7);
});

contract('leave is requested, decided and withdrawn', async ({ hire }) => {
  const [admin, manager] = [await hire(['admin']), await hire(['manager'])];
  const employee = await hire(['employee'], { managerId: manager.id });
  const request = (startDate, endDate) => employee.leave.request({ startDate, endDate, reason: 'Flu' }, key());

  await refused(request('2027-03-10', '2027-03-11'), 'no_benefit');
  await admin.benefits.set(employee.id, 2027, BENEFIT);
  await refused(request('2027-03-08', '2027-03-12'), 'over_balance');
  const { id } = await request('2027-03-10', '2027-03-11');
  await refused(request('2027-03-11', '2027-03-12'), 'overlap');
  const certificate = await attach(employee, { ownerUserId: employee.id, leaveRequestId: id });
  await refused(admin.documents.get(certificate.id), 'not_found');
  await refused(admin.documents.list(id, {}), 'forbidden');

  await lists(manager.leave.approvals({}), { workingDays: 2, certificate: { id: certificate.id } });
  await refused(manager.leave.act(id, 'reject', { comment: null }), 'invalid');
  await gives(manager.leave.act(id, 'approve', { comment: null }), { balance: { remaining: 1 } });
  await lists(manager.agenda.list({ from: '2027-03-11' }), { kind: 'away', date: '2027-03-11' });
  await gives(manager.leave.act(id, 'withdraw', { comment: 'Wrong person' }), { balance: { remaining: 3 } });
  await lists(employee.notices.list({}), { kind: 'leave_decided', detail: 'Cancelled' });

  const later = await request('2027-04-01', '2027-04-01');
  await admin.users.update(manager.id, { active: false });
  await lists(admin.leave.stranded({}), { id: later.id });
  await gives(admin.me.homeCounts(), { admin: { strandedRequests: 1, withoutManager: 1 } });
  await employee.leave.act(later.id, 'cancel', { comment: null });
  await lists(employee.leave.own({ year: 2027, status: 'Cancelled' }), { id: later.id }, { id });
});

coversEveryMethodOf('benefits', 'providers', 'appointments', 'leave', 'documents');
