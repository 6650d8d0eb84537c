import { randomUUID } from 'node:crypto';
import { parseInput, providerInput, slotFitProblem, type Provider } from '@docketwell/domain';
import type { Call } from '../../call';
import { audit } from '../audit/record';
import { editProvider, lockProviderList, providerSearchText } from '../providers/service';
import { survivingText } from '../spreadsheets/cellText';
import { hintMedicalChange } from '../users/standing';
import { batchesOf } from './batches';
import { differences, isEmpty } from './differences';
import { repeatFinder } from './repeats';
import type { ImportReport } from './report';

async function insertProviders(call: Call, providers: (Provider & { searchText: string })[]): Promise<void> {
  await call.db.Provider.bulkCreate(providers, { returning: false });
  await audit(
    call,
    providers.map(({ id, searchText: _, ...after }) => ({ entity: 'provider', entityId: id, action: 'create', after })),
  );
  await hintMedicalChange(call, []);
}

async function providerFinder({ db }: Call): Promise<(name: string, city: string) => Provider | undefined> {
  const survivingKey = (name: string, city: string): string =>
    providerSearchText(survivingText(name), survivingText(city));
  const listed = await db.Provider.findAll({ raw: true });
  const exact = new Map(listed.map((provider) => [providerSearchText(provider.name, provider.city), provider]));
  const surviving = new Map(listed.map((provider) => [survivingKey(provider.name, provider.city), provider]));
  return (name, city) => exact.get(providerSearchText(name, city)) ?? surviving.get(survivingKey(name, city));
}

export async function importProviders(call: Call, report: ImportReport<'providers'>): Promise<void> {
  await lockProviderList(call);
  const findProvider = await providerFinder(call);
  const repeatOf = repeatFinder('name and city');
  const added = [];

  for await (const { row, values } of report.rows()) {
    const { name = '', city = '' } = values;
    const searchText = providerSearchText(name, city);
    if (name && city) report.reject(row, 'name', repeatOf(searchText, row));
    const stored = findProvider(name, city);
    // The name and city only find a provider, so "RIVERSIDE CLINIC" does not rename one.
    const wanted = stored ? { ...stored, ...values, name: stored.name, city: stored.city } : values;
    const input = await report.attempt(row, () => parseInput(providerInput, wanted));
    if (input) report.reject(row, 'slotMinutes', slotFitProblem(input));
    if (!input || !report.isSound(row)) continue;

    if (stored) {
      const changes = differences(stored, input);
      if (!isEmpty(changes)) await report.attempt(row, () => editProvider(call, stored.id, changes));
      report.updated(row, stored.name, changes);
    } else {
      added.push({ ...input, id: randomUUID(), searchText });
      report.created(row, input.name);
    }
  }
  for (const batch of batchesOf(added)) await insertProviders(call, batch);
}
