import { mailPreferences, pageQuery, ROLES } from '@docketwell/domain';
import { route, type Route } from '../../http/route';
import { listNotices, readNotices } from './inbox';
import { changeMailPreferences, readMailPreferences } from './preferences';

const preferenceChanges = mailPreferences.partial();

export const noticeRoutes: Route[] = [
  route('GET /notices', ROLES, (call, { query }) => listNotices(call, query(pageQuery))),
  route('POST /notices/read', ROLES, (call) => readNotices(call)),
  route('POST /notices/:id/read', ROLES, (call, { id }) => readNotices(call, id())),
  route('GET /me/mail', ROLES, (call) => readMailPreferences(call)),
  route('PATCH /me/mail', ROLES, (call, { body }) => changeMailPreferences(call, body(preferenceChanges))),
];
