export const BENEFIT = { insuranceLimit: '5000', currency: 'USD', sickDaysAllowed: 10 };

/** An admin and a manager on a test server, with makers of the records that medical tests start from. */
export async function setUpMedical(server) {
  const admin = await server.person(['admin']);
  const manager = await server.person(['manager']);
  let providers = 0;

  const setBenefit = (person, fields = {}, year = 2027) =>
    admin.put(`/users/${person.id}/benefits/${year}`, { ...BENEFIT, ...fields });

  /** Open from 08:00 to 16:00, which is 13:00Z to 21:00Z until 14 March. */
  function addProvider(fields = {}) {
    providers += 1;
    const defaults = {
      name: `Clinic ${providers}`,
      type: 'clinic',
      city: 'Albany',
      slotMinutes: 30,
      openHours: '08:00-16:00',
    };
    return admin.post('/providers', { ...defaults, ...fields });
  }

  return {
    admin,
    manager,
    setBenefit,
    addProvider,

    /** Has a benefit for 2027 and an approver. */
    async addEmployee({ managerId = manager.id, ...benefit } = {}) {
      const employee = await server.person(['employee'], { managerId });
      await setBenefit(employee, benefit);
      return employee;
    },

    /** At a new provider, so that the slot is free. */
    async addAppointment(employee, start?: string) {
      return employee.post('/appointments', booking(await addProvider(), start));
    },
  };
}

export function booking(provider, start = '2027-03-02T14:00:00Z') {
  return { providerId: provider.id, start, reason: 'Chest pain' };
}

/** Days of March 2027, whose first is a Monday. */
export function leaveInMarch(first: number, last = first) {
  const date = (day) => `2027-03-${String(day).padStart(2, '0')}`;
  return { startDate: date(first), endDate: date(last), reason: 'Migraine' };
}
