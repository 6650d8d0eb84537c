import { keyDateDetails, LEGAL_ROLES, pageQuery } from '@docketwell/domain';
import { route, type Route } from '../../http/route';
import { listKeyDates, readKeyDate } from './presenter';
import { describeKeyDate, markKeyDate } from './service';

export const keyDateRoutes: Route[] = [
  route('GET /cases/:id/key-dates', LEGAL_ROLES, (call, { id, query }) => listKeyDates(call, id(), query(pageQuery))),
  route('GET /key-dates/:id', LEGAL_ROLES, (call, { id }) => readKeyDate(call, id())),
  route('PUT /key-dates/:id/details', LEGAL_ROLES, (call, { id, body }) =>
    describeKeyDate(call, id(), body(keyDateDetails)),
  ),
  route('POST /key-dates/:id/done', LEGAL_ROLES, (call, { id }) => markKeyDate(call, id(), true)),
  route('POST /key-dates/:id/reopen', LEGAL_ROLES, (call, { id }) => markKeyDate(call, id(), false)),
];
