import { LEGAL_ROLES, searchQuery } from '@docketwell/domain';
import { route, type Route } from '../../http/route';
import { search } from './presenter';

export const searchRoutes: Route[] = [
  route('GET /search', LEGAL_ROLES, (call, { query }) => search(call, query(searchQuery))),
];
