import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../dev/testing/testServer';
import { csvFile, importFile, placesOf } from '../spreadsheets/testing/sheets';

const server = await startTestServer();
afterAll(server.stop);

const admin = await server.person(['admin']);

const HEADER = 'Name,Type,City,Slot minutes,Open hours,Open days';
const importProviders = (...lines) => importFile(admin, 'providers', csvFile(HEADER, ...lines));
const providersNamed = async (q) => (await admin.get(`/providers?q=${q}`)).items;

test('providers match by name and city, whatever their case or accents', async () => {
  await importProviders('Clinique Santé,Clinic,Lyon,30,8:00 – 16:00,Sun-Thu');

  const result = await importProviders('CLINIQUE SANTE,,lyon,20,,', 'Clinique Santé,lab,Nice,15,00:00-24:00,');

  expect(result.changes).toMatchObject([{ action: 'update', columns: ['Slot minutes'] }, { action: 'create' }]);
  const [lyon, nice] = await providersNamed('clinique');
  expect(lyon).toMatchObject({
    name: 'Clinique Santé',
    slotMinutes: 20,
    openHours: '08:00-16:00',
    openWeekdays: [1, 2, 3, 4, 7],
  });
  expect(nice).toMatchObject({ type: 'laboratory', openWeekdays: [1, 2, 3, 4, 5, 6, 7] });
  expect((await admin.get(`/audit?entityId=${lyon.id}`)).items).toMatchObject([
    { action: 'update', before: { slotMinutes: 30 }, after: { slotMinutes: 20 } },
    { action: 'create', after: { name: 'Clinique Santé' } },
  ]);
});

test('a word that belongs to the name in one row and to the city in another makes two providers', async () => {
  await importProviders('Surgery North,clinic,York,30,08:00-16:00,');

  expect(await importProviders('Surgery,clinic,North York,20,08:00-16:00,')).toMatchObject({ created: 1, updated: 0 });
});

test("the form's rules apply to each row", async () => {
  const result = await importProviders(
    'Faulty A,dentist,Oslo,3,16:00-08:00,Someday',
    'Faulty B,clinic,Oslo,90,08:00-09:00,',
    'Faulty C,clinic,Oslo,30,08:00-09:00,',
    'faulty c,clinic,OSLO,30,08:00-09:00,',
  );

  expect(placesOf(result).sort()).toEqual([
    '2 Open days',
    '2 Open hours',
    '2 Slot minutes',
    '2 Type',
    '3 Slot minutes',
    '5 Name',
  ]);
  expect(await providersNamed('faulty')).toEqual([]);
});

test('two identical imports at once create a provider once', async () => {
  await Promise.all([1, 2].map(() => importProviders('Twin Lab,laboratory,Bern,10,07:00-12:00,')));

  expect(await providersNamed('twin')).toHaveLength(1);
});
