import { pdfFile } from '../dev/testing/files';
import { DESK, expect, test } from './support/test';

async function chooseNineTomorrow(employee) {
  await employee.tap('Clinic 1');
  await employee.choose('Tuesday 2 March 2027');
  await employee.choose('09:00');
  await employee.fill({ Reason: 'Annual check-up' });
}

test('check 7: a limit of 5000 and a visit of 1200 leave 3800, and the report shows who opened it', async ({
  server,
  medical,
  open,
}) => {
  const person = await server.person(['employee'], { fullName: 'Emma Novak' });
  await medical.addAppointment(person);
  const admin = await open(medical.admin, '/admin', DESK);
  await admin.tap(/employees without benefits/);
  await admin.tap('Emma Novak');
  await admin.fill({ 'Insurance limit': '5000', 'Sick days allowed': '10' });
  await admin.sees('Read as $5,000.00');
  await admin.page.keyboard.press('Enter');
  await admin.sees('Benefits saved for Emma Novak');

  await admin.tap('Back');
  await admin.tap('Outcomes');
  await admin.tap('Show upcoming');
  await admin.tap(/Emma Novak/);
  await admin.choose('Attended');
  await admin.fill({ Cost: '1200' });
  await admin.attach('Attach a file', await pdfFile('All values are normal', 'Blood test.pdf'));
  await admin.tap('Save outcome');
  await admin.tap('Record it now');
  await admin.sees('Outcome saved');

  const emma = await open(person, '/medical');
  await emma.sees('Limit $5,000.00', '$1,200.00 used', '$3,800.00 remaining');
  const [used, left] = await Promise.all(
    ['used', 'remaining'].map((part) => emma.page.getByTestId(`bar-chart-bar.${part}.0`).boundingBox()),
  );
  expect(used.width / (used.width + left.width)).toBeCloseTo(0.24);
  expect(used.x).toBe((await emma.text('Insurance').boundingBox()).x);
  expect(used.height).toBeGreaterThan(12);
  await emma.tap('Insurance');
  await emma.sees('Clinic 1', '$1,200.00');
  await emma.tap('Blood test');
  await emma.sees('All values are normal');
  await emma.tap('Who has opened this');
  await emma.sheet.sees('You');
});

test.describe('check 8: of two people who want the 09:00 slot, one is told "Slot just taken"', () => {
  let people;

  test.beforeEach(async ({ medical, open }) => {
    await medical.addProvider();
    people = [
      await open(await medical.addEmployee(), '/medical/book'),
      await open(await medical.addEmployee(), '/medical/book'),
    ];
  });

  test('one after the other', async () => {
    const [first, second] = people;
    await chooseNineTomorrow(first);
    await first.tap('Confirm Tue 2 Mar, 09:00');
    await first.sees('Booked', 'Tuesday 2 March 2027', '09:00');

    await chooseNineTomorrow(second);
    await second.sees('Slot just taken');
  });

  test('at the same moment', async () => {
    for (const person of people) await chooseNineTomorrow(person);
    await Promise.all(people.map((person) => person.tap('Confirm')));

    const results = await Promise.all(people.map((person) => person.text(/^(Booked|Slot just taken)$/).textContent()));
    expect(results.toSorted()).toEqual(['Booked', 'Slot just taken']);
    const loser = people[results.indexOf('Slot just taken')];
    await expect(loser.control('09:00, taken', 'radio')).toBeVisible();
    await loser.choose('09:30');
    await loser.tap('Confirm');
    await loser.sees('Booked', 'Annual check-up');
  });
});

test('booking starts on a free day and offers it from a closed one, warns of used-up insurance, and can be undone', async ({
  medical,
  open,
}) => {
  await medical.addProvider({ openWeekdays: [4] });
  const employee = await open(await medical.addEmployee({ insuranceLimit: '0' }), '/medical');
  await employee.tap('Book');
  await employee.tap('Clinic 1');
  await expect(employee.control('Thursday 4 March', 'radio')).toBeChecked();
  await employee.choose('Tuesday 2 March');
  await employee.sees(/insurance for 2027 is used up/, 'This provider is closed on that day.');
  await employee.tap('Next free day: Thu 4 Mar');
  await employee.choose('08:00');
  await employee.fill({ Reason: 'Back pain' });
  await employee.tap('Confirm');

  await employee.tap('Cancel appointment');
  await employee.sheet.tap('Cancel appointment');
  await employee.sees('Cancelled');
  await employee.tap('Back');
  await employee.sees('No appointments');
});

test('deactivating a provider shows its bookings, and cancelling them tells the employee', async ({
  medical,
  open,
}) => {
  const person = await medical.addEmployee();
  await medical.addAppointment(person);
  const admin = await open(medical.admin, '/admin/providers');
  await admin.tap('Clinic 1');
  await admin.fill({ 'Opening hours': '16:00-08:00' });
  await admin.tap('Save provider');
  await admin.sees(/with closing after opening/);
  await admin.tap('Deactivate');
  await admin.sheet.tap('Deactivate');
  await admin.sees(person.fullName);
  await admin.tap('Cancel all upcoming');
  await admin.tap('Cancel them all');
  await admin.sees('No upcoming bookings');

  const employee = await open(person, '/inbox');
  await employee.tap('Your appointment was cancelled');
  await employee.sees('Clinic 1', 'Cancelled');
});
