import { providerChanges, providerInput, providerQuery, slotQuery } from '@docketwell/domain';
import { createRoute, route, type Route } from '../../http/route';
import { listProviders, readProvider } from './presenter';
import { addProvider, editProvider } from './service';
import { readDaySlots } from './slots';

export const providerRoutes: Route[] = [
  route('GET /providers', ['admin', 'employee'], (call, { query }) => listProviders(call, query(providerQuery))),
  createRoute('POST /providers', ['admin'], (call, { body }) => addProvider(call, body(providerInput))),
  route('GET /providers/:id', ['admin', 'employee'], (call, { id }) => readProvider(call, id())),
  route('PATCH /providers/:id', ['admin'], (call, { id, body }) => editProvider(call, id(), body(providerChanges))),
  route('GET /providers/:id/slots', ['admin', 'employee'], (call, { id, query }) =>
    readDaySlots(call, id(), query(slotQuery).date),
  ),
];
