import {
  changeOf,
  conflict,
  enforce,
  notFound,
  refuse,
  slotFitProblem,
  type Provider,
  type ProviderChanges,
  type ProviderInput,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { FOR_WRITING, takeTurn } from '../../db/locks';
import type { ProviderRow } from '../../db/models/medical';
import { searchTextOf } from '../../db/sql';
import { createOnce } from '../../http/idempotency';
import { audit } from '../audit/record';
import { hintMedicalChange } from '../users/standing';
import { readProvider } from './presenter';

/** Bookings and changes of hours take turns on this lock. */
export async function lockProvider({ db }: Call, id: string): Promise<ProviderRow> {
  return (await db.Provider.findByPk(id, FOR_WRITING)) ?? refuse(notFound('provider'));
}

/** Changes to the list take this turn before any provider's own lock, so that two cannot take the same name. */
export function lockProviderList({ db }: Call): Promise<void> {
  return takeTurn(db, 'providers');
}

/** Name and city tell providers apart. The line break keeps "Clinic North, York" from being "Clinic, North York". */
export function providerSearchText(name: string, city: string): string {
  return `${searchTextOf(name)}\n${searchTextOf(city)}`;
}

async function saveProvider(call: Call, provider: ProviderRow): Promise<void> {
  enforce(slotFitProblem(provider));
  provider.searchText = providerSearchText(provider.name, provider.city);

  const twin = await call.db.Provider.findOne({ where: { searchText: provider.searchText } });
  if (twin && twin.id !== provider.id)
    refuse(conflict('provider_exists', 'This city already has a provider of that name.', 'name'));
  await provider.save();
  await hintMedicalChange(call, []);
}

export async function addProvider(call: Call, input: ProviderInput): Promise<Provider> {
  const id = await createOnce(call, call.db.Provider, async () => {
    await lockProviderList(call);
    const provider = call.db.Provider.build({ ...input, searchText: '', idempotencyKey: call.idempotencyKey });
    await saveProvider(call, provider);
    await audit(call, { entity: 'provider', entityId: provider.id, action: 'create', after: input });
    return provider;
  });
  return readProvider(call, id);
}

export async function editProvider(call: Call, id: string, changes: ProviderChanges): Promise<Provider> {
  await call.db.transaction(async () => {
    await lockProviderList(call);
    const provider = await lockProvider(call, id);
    const change = changeOf(provider, changes);
    if (!change) return;
    await saveProvider(call, provider.set(changes));
    await audit(call, {
      entity: 'provider',
      entityId: id,
      action: 'update',
      ...change,
      after: { name: provider.name, ...change.after },
    });
  });
  return readProvider(call, id);
}
