import { auditQuery } from '@docketwell/domain';
import { route, type Route } from '../../http/route';
import { listAdminAudit } from './presenter';

export const auditRoutes: Route[] = [
  route('GET /audit', ['admin'], (call, { query }) => listAdminAudit(call, query(auditQuery))),
];
