import { BENEFIT } from '../../../../dev/testing/medical';
import { CLINIC } from './company';
import { ADMINS, EMPLOYEES, EMPLOYEES_AND_ADMINS, MANAGERS } from './policies';
import { about, aboutNew, row } from './row';

const PATIENT_AND_ADMINS = EMPLOYEES_AND_ADMINS.only('employee', 'admin');
const WITH_COMMENT = { body: { comment: 'Convalesce' } };

const newAppointment = (company) => company.newAppointment();
const newLeave = (company) => company.newLeave();
const anotherClinic = ({ serial }) => ({ ...CLINIC, name: `Clinic ${serial()}` });
const newProvider = (company) => company.admin.post('/providers', anotherClinic(company));
const nextYear = (body?) => () => ({ params: { year: 2028 }, body });

export const MEDICAL_ROWS = [
  row('GET /medical/summary', EMPLOYEES),
  row('GET /benefits', EMPLOYEES_AND_ADMINS),
  row('GET /benefits, of a person', EMPLOYEES_AND_ADMINS, ({ employee }) => ({ query: { userId: employee.id } })),
  row('GET /benefits/missing', ADMINS),
  row('PUT /users/:id/benefits/:year', ADMINS, ({ employee }) => ({
    params: { id: employee.id, year: 2028 },
    body: BENEFIT,
  })),
  row('GET /benefits/:year/copy', ADMINS, nextYear()),
  row('POST /benefits/:year/copy', ADMINS, nextYear()),
  row('POST /benefits/:year/fill', ADMINS, nextYear(BENEFIT)),

  row('GET /providers', EMPLOYEES_AND_ADMINS),
  row('POST /providers', ADMINS, (company) => ({ body: anotherClinic(company) })),
  row('GET /providers/:id', EMPLOYEES_AND_ADMINS, about('provider')),
  row('GET /providers/:id/slots', EMPLOYEES_AND_ADMINS, about('provider', { query: { date: '2027-03-02' } })),
  row('PATCH /providers/:id', ADMINS, aboutNew(newProvider, { body: { active: false } })),
  row('POST /providers/:id/cancel-bookings', ADMINS, aboutNew(newProvider)),

  row('GET /appointments', EMPLOYEES),
  row('GET /appointments, by name', EMPLOYEES, ({ employee }) => ({ query: { q: employee.fullName } })),
  row('POST /appointments', EMPLOYEES, ({ booking }) => ({ body: booking() })),
  row('GET /appointments/:id', PATIENT_AND_ADMINS, about('appointment')),
  row('GET /appointments/:id/calendar', EMPLOYEES.only('employee'), about('appointment')),
  row('POST /appointments/:id/cancel', PATIENT_AND_ADMINS, aboutNew(newAppointment)),
  row('GET /outcomes', ADMINS),
  row('PUT /appointments/:id/outcome', ADMINS, aboutNew(newAppointment, { body: { status: 'Attended' } })),

  row('GET /leave-requests', EMPLOYEES),
  row('POST /leave-requests', EMPLOYEES, ({ leave }, person) => ({ body: leave(person) })),
  row('GET /leave-requests/stranded', ADMINS),
  row('GET /approvals', MANAGERS),
  row('GET /approvals, decided', MANAGERS, () => ({ query: { decided: true } })),
  row('POST /leave-requests/:id/approve', MANAGERS.only('manager'), aboutNew(newLeave, WITH_COMMENT)),
  row('POST /leave-requests/:id/reject', MANAGERS.only('manager'), aboutNew(newLeave, WITH_COMMENT)),
  row('POST /leave-requests/:id/cancel', EMPLOYEES.barring('manager').only('employee'), aboutNew(newLeave)),
];
