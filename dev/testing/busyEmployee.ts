/** A person with an appointment at 23:30 in New York on 4 March 2027, and a pending leave from 8 to 10 March. */
export async function busyEmployee(server, roles = []) {
  const [admin, manager] = [await server.person(['admin']), await server.person(['manager'])];
  const employee = await server.person(['employee', ...roles], { managerId: manager.id });
  await admin.put(`/users/${employee.id}/benefits/2027`, {
    insuranceLimit: '5000',
    currency: 'USD',
    sickDaysAllowed: 10,
  });
  const provider = await admin.post('/providers', {
    name: `Secret Oncology ${employee.fullName}`,
    type: 'clinic',
    city: 'Albany',
    slotMinutes: 30,
    openHours: '00:00-24:00',
  });
  const appointment = await employee.post('/appointments', {
    providerId: provider.id,
    start: '2027-03-05T04:30:00.000Z',
    reason: 'Secret lump',
  });
  const leave = await employee.post('/leave-requests', {
    startDate: '2027-03-08',
    endDate: '2027-03-10',
    reason: 'Secret surgery',
  });
  return { admin, manager, employee, appointment, leave };
}
