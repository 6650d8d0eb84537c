import { randomUUID } from 'node:crypto';
import { createMemoryCompany } from '../../dev/memory-api';
import { createTestDevice } from './device';

/** Monday 1 March 2027, 09:00 at the office. */
export const NOW = '2027-03-01T14:00:00Z';

/** One person for each role. Each has an `api`, to act from another device. */
export function createCompany() {
  const company = createMemoryCompany({ now: NOW });

  function hire(role, fullName, fields = {}) {
    const person = company.addPerson([role], { fullName, ...fields });
    return { ...person, api: company.apiFor(person) };
  }

  const admin = hire('admin', 'Ada Quinn');
  const officer = hire('legal_officer', 'Omar Haddad');
  const lawyer = hire('lawyer', 'Lena Roth');
  const otherLawyer = hire('lawyer', 'Luis Vega');
  const manager = hire('manager', 'Mara Ito');
  const employee = hire('employee', 'Emil Novak', { managerId: manager.id });

  const addClinic = () =>
    admin.api.providers.create(
      { name: 'Harbour Clinic', type: 'clinic', city: 'Northgate', slotMinutes: 30, openHours: '09:00-10:00' },
      randomUUID(),
    );

  return {
    ...company,
    ...{ admin, officer, lawyer, otherLawyer, manager, employee, addClinic },
    openCase: (fields = {}) =>
      officer.api.cases.create({ title: 'Warehouse lease', lawyerId: lawyer.id, ...fields }, randomUUID()),
    reassign: ({ id, version }) => officer.api.cases.update(id, { lawyerId: otherLawyer.id, version }),
    sendMessage: ({ id }, body) => officer.api.messages.send(id, { body }, randomUUID()),
    async fileDocument({ id }) {
      const [file] = await createTestDevice().files.pick('files');
      return officer.api.documents.upload(
        { caseId: id, title: 'Exhibit A', fileName: file.name },
        file,
        randomUUID(),
        {},
      );
    },
    documentsOf: async ({ id }) => (await officer.api.documents.list(id, {})).items,
    setBenefits: () =>
      admin.api.benefits.set(employee.id, 2027, { insuranceLimit: '5000', currency: 'USD', sickDaysAllowed: 3 }),
    book: async () =>
      employee.api.appointments.book(
        { providerId: (await addClinic()).id, start: '2027-03-04T14:00:00Z', reason: 'Knee pain' },
        randomUUID(),
      ),
    requestLeave: (startDate, endDate) =>
      employee.api.leave.request({ startDate, endDate, reason: 'Influenza' }, randomUUID()),
  };
}
