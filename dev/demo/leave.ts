import { yearOf, type LeaveRequest } from '@docketwell/domain';
import { actOnLeave, requestLeave } from '../../server/src/features/leave/service';
import type { Day, History } from './history';
import { paper, uploadPaper } from './papers';
import type { Person } from './people';

type Decision = [by: Person, verb: 'approve' | 'reject' | 'cancel', comment?: string];
type Absence = [person: Person, first: Day, last: Day, reason: string, ...decisions: Decision[]];

const ABSENCES: Absence[] = [
  ['lena', -230, -227, 'Influenza', ['marcus', 'approve', 'Get well soon.']],
  ['lena', -70, -70, 'Dental treatment', ['lena', 'cancel']],
  ['lena', -40, -40, 'Eye test', ['marcus', 'reject', 'A routine test needs no sick day. Just take the morning.']],
  ['lena', -3, -2, 'Sprained knee, told to rest it', ['marcus', 'approve']],
  ['lena', 8, 8, 'Physiotherapy assessment'],
  ['emma', -150, -149, 'Stomach bug', ['marcus', 'approve']],
  ['emma', -90, -89, 'Back pain', ['marcus', 'reject', 'These days are already booked as holiday.']],
  ['emma', -27, -25, 'Bronchitis', ['marcus', 'approve', 'Take the time you need.']],
  ['emma', -12, -12, 'Migraine', ['emma', 'cancel']],
  ['emma', 5, 7, 'Wisdom teeth removal and recovery'],
  ['kenji', -2, 4, 'Knee injury', ['marcus', 'approve', 'Samuel covers your shifts.']],
  ['samuel', -1, 0, 'Fever'],
  [
    'anouk',
    -50,
    -49,
    'Cold',
    ['marcus', 'approve'],
    ['marcus', 'cancel', 'Approved by mistake: you worked these days.'],
  ],
  ['marcus', -110, -109, 'Food poisoning', ['lena', 'approve']],
  ['daniel', -18, -16, 'Lower back pain', ['lena', 'approve']],
  ['chloe', 1, 3, 'Minor surgery', ['lena', 'approve', 'All the best for the operation.']],
  ['priya', -2, -1, 'Migraine'],
  ['tomas', 3, 7, 'Shoulder operation and recovery'],
  ['maria', 2, 2, 'Hospital day visit'],
  ['liam', -4, -3, 'Ear infection'],
];

const CERTIFICATE_FROM_DAYS = 3;
const CERTIFICATE = paper(
  'Medical certificate',
  'I have examined the patient today and find them unfit for work on the days named in their request.',
  'They can return to their usual duties afterwards without a further examination.',
);

function addAbsence({ add, dateOf, instantOf }: History, [person, first, last, reason, ...decisions]: Absence): void {
  const startDate = dateOf(first);
  // A request cannot span two years.
  const endDate = yearOf(dateOf(last)) === yearOf(startDate) ? dateOf(last) : `${yearOf(startDate)}-12-31`;
  const askedOn = Math.min(first, -1);

  let request: LeaveRequest;
  add(instantOf(askedOn, '08:20'), person, async (call) => {
    request = await requestLeave(call, { startDate, endDate, reason });
    if (request.workingDays < CERTIFICATE_FROM_DAYS) return;
    await uploadPaper(
      call,
      { ownerUserId: request.userId, leaveRequestId: request.id },
      'Harbour Family Clinic',
      CERTIFICATE,
    );
  });
  for (const [by, verb, comment = null] of decisions) {
    add(instantOf(askedOn, '13:40'), by, (call) => actOnLeave(call, request.id, verb, { comment }));
  }
}

export function addLeave(history: History): void {
  for (const absence of ABSENCES) addAbsence(history, absence);
}
