import { randomUUID } from 'node:crypto';
import { parseInput, providerInput, slotFitProblem, type Provider } from '@docketwell/domain';
import type { Call } from '../../call';
import { searchTextOf } from '../../db/sql';
import { audit } from '../audit/record';
import { editProvider, lockProviderList } from '../providers/service';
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

export async function importProviders(call: Call, report: ImportReport<'providers'>): Promise<void> {
  await lockProviderList(call);
  const listed = await call.db.Provider.findAll({ raw: true });
  const byNameAndCity = new Map(listed.map((provider) => [provider.searchText, provider]));
  const repeatOf = repeatFinder('name and city');
  const added = [];

  for await (const { row, values } of report.rows()) {
    const searchText = values.name && values.city ? searchTextOf(values.name, values.city) : '';
    if (searchText) report.reject(row, 'name', repeatOf(searchText, row));
    const stored = byNameAndCity.get(searchText);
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
