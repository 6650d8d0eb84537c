import { providerInput, type Appointment, type ProviderInput, type ProviderType } from '@docketwell/domain';
import type { Call } from '../../server/src/call';
import { bookAppointment } from '../../server/src/features/appointments/booking';
import { cancelAppointment } from '../../server/src/features/appointments/cancellation';
import { recordOutcome } from '../../server/src/features/appointments/outcomes';
import { addProvider, editProvider } from '../../server/src/features/providers/service';
import type { Day, History } from './history';
import { paper, uploadPaper, type Paper } from './papers';
import type { Person } from './people';
import { FIRST_DAY } from './staff';

function provider(
  name: string,
  type: ProviderType,
  city: string,
  slotMinutes: number,
  openHours: string,
  daysOpen: number,
): ProviderInput {
  const openWeekdays = Array.from({ length: daysOpen }, (_, index) => index + 1);
  return providerInput.parse({ name, type, city, slotMinutes, openHours, openWeekdays });
}

const HARBOUR = provider('Harbour Family Clinic', 'clinic', 'Rotterdam', 30, '08:00-17:00', 7);
const LINDEN = provider('Linden Medical Centre', 'clinic', 'Utrecht', 20, '08:00-16:00', 5);
const PHYSIO = provider('Westkade Physiotherapy', 'clinic', 'Rotterdam', 60, '09:00-19:00', 6);
const OLD_TOWN = provider('Old Town Surgery', 'clinic', 'Delft', 30, '09:00-15:00', 5);
const IMAGING = provider('Meridian Imaging', 'radiology', 'Rotterdam', 30, '08:00-18:00', 6);
const SAINTE_ANNE = provider('Radiologie Sainte-Anne', 'radiology', 'Liège', 30, '09:00-16:00', 5);
const DELTA_LAB = provider('Delta Diagnostics', 'laboratory', 'Rotterdam', 15, '07:00-13:00', 6);
const CANAL_LAB = provider('Canal Street Laboratory', 'laboratory', 'Utrecht', 15, '07:30-12:00', 5);

const BLOOD_COUNT = paper(
  'Blood test results',
  'Haemoglobin, white cells and platelets are within their reference ranges. Fasting glucose is 5.1 mmol/l.',
  'Vitamin D is slightly low at 42 nmol/l. A daily supplement and another test in six months are advised.',
);
const KNEE_SCAN = paper(
  'MRI of the left knee',
  'The cruciate and collateral ligaments are intact. There is a small effusion and no tear of either meniscus.',
  'The findings fit a sprain. Six weeks of physiotherapy are advised before any further imaging.',
);
const CHEST_X_RAY = paper(
  'Chest X-ray',
  'The lungs are clear and the heart is of normal size. No follow-up is needed.',
);
const CHECK_UP = paper(
  'Check-up summary',
  'Blood pressure is 122 over 78 and the resting pulse is 66. Sight and hearing are unchanged since the last visit.',
  'The patient is fit for work without restriction. The next check-up is due in a year.',
);

/** An amount is the cost of an attended visit. Without an ending, the appointment is still Booked. */
type Ending = `${number}` | 'NoShow' | 'Cancelled';
type Visit = [
  person: Person,
  where: ProviderInput,
  day: Day,
  time: string,
  reason: string,
  ending?: Ending,
  report?: Paper,
];

const VISITS: Visit[] = [
  ['lena', OLD_TOWN, -270, '10:00', 'Annual check-up', '140.00', CHECK_UP],
  ['lena', DELTA_LAB, -120, '07:45', 'Fasting blood test', '86.40', BLOOD_COUNT],
  ['lena', LINDEN, -45, '14:20', 'Travel vaccinations', 'Cancelled'],
  ['lena', HARBOUR, -9, '08:30', 'Knee pain after a fall', '95.00'],
  ['lena', IMAGING, -2, '11:00', 'MRI of the left knee', '1200.00', KNEE_SCAN],
  ['lena', HARBOUR, 3, '09:30', 'Discuss the scan'],
  ['lena', PHYSIO, 8, '17:00', 'First physiotherapy session'],
  ['emma', HARBOUR, -200, '13:00', 'Annual check-up', '140.00', CHECK_UP],
  ['emma', LINDEN, -80, '09:40', 'Skin rash', 'NoShow'],
  ['emma', IMAGING, -24, '15:30', 'A cough for three weeks', '210.50', CHEST_X_RAY],
  ['emma', DELTA_LAB, -2, '08:15', 'Tiredness; blood test advised', '86.40', BLOOD_COUNT],
  ['emma', HARBOUR, 1, '10:00', 'Discuss the blood test'],
  ['marcus', LINDEN, -60, '08:20', 'Annual check-up', '155.00', CHECK_UP],
  ['marcus', CANAL_LAB, 5, '08:00', 'Cholesterol test'],
  ['kenji', IMAGING, -3, '09:00', 'Knee injury at the depot', '3500.00', KNEE_SCAN],
  ['chloe', SAINTE_ANNE, -30, '10:30', 'Chest X-ray for a visa', '120.00', CHEST_X_RAY],
  ['daniel', PHYSIO, -15, '18:00', 'Lower back pain', '72.50'],
  ['maria', CANAL_LAB, -4, '09:15', 'Thyroid test'],
  ['ahmed', HARBOUR, -2, '14:00', 'صداع متكرر'],
  ['samuel', HARBOUR, -1, '11:30', 'Driver’s medical examination'],
  ['priya', HARBOUR, 1, '09:00', 'Migraine review'],
  ['tomas', HARBOUR, 1, '11:30', 'Flu vaccination'],
  ['anouk', HARBOUR, 2, '08:30', 'Wrist pain'],
];

async function providerIdOf({ db }: Call, { name }: ProviderInput): Promise<string> {
  return (await db.Provider.findOne({ where: { name }, rejectOnEmpty: true })).id;
}

function addVisit({ add, instantOf }: History, [person, where, day, time, reason, ending, report]: Visit): void {
  let booked: Appointment;
  add(instantOf(Math.min(day - 4, -1), '12:10'), person, async (call) => {
    const start = instantOf(day, time).toISOString();
    booked = await bookAppointment(call, { providerId: await providerIdOf(call, where), start, reason });
  });

  if (ending === 'Cancelled') add(instantOf(day - 1, '09:00'), person, (call) => cancelAppointment(call, booked.id));
  else if (ending) {
    add(instantOf(day + 1, '15:00'), 'ingrid', async (call) => {
      const { id, userId } = booked;
      await recordOutcome(call, id, ending === 'NoShow' ? { status: ending } : { status: 'Attended', cost: ending });
      if (report) await uploadPaper(call, { ownerUserId: userId, appointmentId: id }, where.name, report);
    });
  }
}

export function addVisits(history: History): void {
  const { add, instantOf } = history;
  for (const input of [HARBOUR, LINDEN, PHYSIO, OLD_TOWN, IMAGING, SAINTE_ANNE, DELTA_LAB, CANAL_LAB]) {
    add(instantOf(FIRST_DAY, '15:00'), 'ingrid', (call) => addProvider(call, input));
  }
  add(instantOf(-100, '10:00'), 'ingrid', async (call) =>
    editProvider(call, await providerIdOf(call, OLD_TOWN), { active: false }),
  );
  for (const visit of VISITS) addVisit(history, visit);
}
