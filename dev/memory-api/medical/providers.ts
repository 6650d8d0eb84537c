import {
  changeOf,
  enforce,
  FREE_DAY_SEARCH,
  hasRole,
  parseInput,
  plusDays,
  providerChanges,
  providerInput,
  slotFitProblem,
  slotsOn,
  type CalendarDate,
  type DaySlots,
  type Provider,
  type ProviderChanges,
  type ProviderInput,
} from '@docketwell/domain';
import type { Api } from '../../../src/types/api';
import { audit } from '../audit';
import { createOnce, type Call, type Routes } from '../call';
import { ascending, matchesSearch, pageOf, required, where } from '../lists';
import { insert } from '../tables';
import { bookedSpans, cancelUpcoming, timetableOf } from './appointments';

function visibleProviders({ providers, caller }: Call): Provider[] {
  return providers.filter(({ active }) => active || hasRole(caller, 'admin'));
}

const requireProvider = (call: Call, id: string): Provider => required(visibleProviders(call), id, 'provider');

function readSlots(call: Call, providerId: string, date: CalendarDate): DaySlots {
  const timetable = timetableOf(call, requireProvider(call, providerId));
  const booked = bookedSpans(call, { providerId });
  const day = slotsOn(timetable, date, booked);
  const first = date < call.today ? call.today : plusDays(date, 1);
  const later = Array.from({ length: day.unavailable ? FREE_DAY_SEARCH : 0 }, (_, ahead) => plusDays(first, ahead));
  return { ...day, nextFreeDate: later.find((other) => !slotsOn(timetable, other, booked).unavailable) ?? null };
}

function addProvider(call: Call, input: ProviderInput): Provider {
  enforce(slotFitProblem(input));
  const provider = insert(call.providers, input);
  audit(call, { entity: 'provider', entityId: provider.id, action: 'create', after: input });
  return provider;
}

function editProvider(call: Call, provider: Provider, changes: ProviderChanges): Provider {
  enforce(slotFitProblem({ ...provider, ...changes }));
  const change = changeOf(provider, changes);
  const after = { name: provider.name, ...change?.after };
  if (change) audit(call, { entity: 'provider', entityId: provider.id, action: 'update', ...change, after });
  return Object.assign(provider, changes);
}

export const providerCalls = ({ read, write }: Routes): Api['providers'] => ({
  list: read(['admin', 'employee'], (call, query) => {
    const providers = ascending(where(visibleProviders(call), { type: query.type }), ({ name }) => name).filter(
      ({ name, city, active }) => (active || query.withInactive) && matchesSearch(query.q, name, city),
    );
    return pageOf(providers, query);
  }),
  get: read(['admin', 'employee'], requireProvider),
  slots: read(['admin', 'employee'], readSlots),
  create: write(['admin'], (call, input, key) => {
    const id = createOnce(call, key, () => addProvider(call, parseInput(providerInput, input)));
    return requireProvider(call, id);
  }),
  update: write(['admin'], (call, id, changes) =>
    editProvider(call, requireProvider(call, id), parseInput(providerChanges, changes)),
  ),
  cancelBookings: write(['admin'], (call, id) => ({
    cancelled: cancelUpcoming(call, { providerId: requireProvider(call, id).id }),
  })),
});
