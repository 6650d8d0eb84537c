import { benefitInput, userInput, yearOf } from '@docketwell/domain';
import { copyBenefitsInto, fillBenefits, setBenefit } from '../../server/src/features/benefits/service';
import { editUser, inviteUser } from '../../server/src/features/users/service';
import type { Day, History } from './history';
import { PEOPLE, type Person } from './people';

export const FIRST_DAY: Day = -310;
/** No leave is asked for beyond this day, and its year has benefits. */
const LAST_LEAVE_DAY: Day = 10;

const HIRES: { day: Day; manager?: Person; people: Person[] }[] = [
  { day: FIRST_DAY, people: ['marcus', 'omar', 'sofia'] },
  { day: FIRST_DAY, manager: 'marcus', people: ['lena', 'helen', 'emma', 'kenji', 'samuel', 'anouk'] },
  { day: FIRST_DAY, manager: 'lena', people: ['daniel', 'ahmed', 'victor', 'priya', 'tomas', 'maria', 'chloe'] },
  { day: FIRST_DAY, manager: 'helen', people: ['liam', 'yasmin'] },
  { day: -3, manager: 'marcus', people: ['jonas'] },
  { day: -2, people: ['mei'] },
];

const STANDARD_BENEFIT = benefitInput.parse({ insuranceLimit: '3500', currency: 'EUR', sickDaysAllowed: 15 });
const SENIOR_BENEFIT = benefitInput.parse({ insuranceLimit: '5000', currency: 'EUR', sickDaysAllowed: 20 });

function addBenefits({ add, dateOf, instantOf, idOf }: History): void {
  const firstYear = yearOf(dateOf(FIRST_DAY));
  const firstSetAt = instantOf(FIRST_DAY, '14:00');
  add(firstSetAt, 'ingrid', async (call) => {
    for (const person of ['lena', 'marcus'] as const)
      await setBenefit(call, await idOf(person), firstYear, SENIOR_BENEFIT);
    await fillBenefits(call, firstYear, STANDARD_BENEFIT);
  });

  for (let year = firstYear; year < yearOf(dateOf(LAST_LEAVE_DAY)); year++) {
    const inDecember = instantOf(`${year}-12-08`, '10:00');
    add(inDecember > firstSetAt ? inDecember : firstSetAt, 'ingrid', (call) => copyBenefitsInto(call, year + 1));
  }
}

export function addStaff(history: History): void {
  const { add, instantOf, idOf } = history;
  for (const { day, manager, people } of HIRES) {
    add(instantOf(day, '09:00'), 'ingrid', async (call) => {
      const managerId = manager && (await idOf(manager));
      for (const person of people) await inviteUser(call, userInput.parse({ ...PEOPLE[person], managerId }));
    });
  }
  add(instantOf(FIRST_DAY, '10:00'), 'ingrid', async (call) =>
    editUser(call, await idOf('marcus'), { managerId: await idOf('lena') }),
  );
  addBenefits(history);

  // Victor still holds a case, and Helen has a leave request waiting for her.
  add(instantOf(-8, '11:00'), 'ingrid', async (call) => editUser(call, await idOf('victor'), { roles: ['employee'] }));
  add(instantOf(-2, '16:30'), 'ingrid', async (call) => editUser(call, await idOf('helen'), { active: false }));
}
