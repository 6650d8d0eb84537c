import { agendaRoutes } from './features/agenda/routes';
import { appointmentRoutes } from './features/appointments/routes';
import { auditRoutes } from './features/audit/routes';
import { authRoutes } from './features/auth/routes';
import { benefitRoutes } from './features/benefits/routes';
import { caseFileRoutes } from './features/case-file/routes';
import { caseRoutes } from './features/cases/routes';
import { documentRoutes } from './features/documents/routes';
import { exportRoutes } from './features/exports/routes';
import { homeRoutes } from './features/home/routes';
import { importRoutes } from './features/imports/routes';
import { keyDateRoutes } from './features/key-dates/routes';
import { leaveRoutes } from './features/leave/routes';
import { messageRoutes } from './features/messages/routes';
import { noticeRoutes } from './features/notices/routes';
import { overviewRoutes } from './features/overview/routes';
import { procedureRoutes } from './features/procedures/routes';
import { providerRoutes } from './features/providers/routes';
import { searchRoutes } from './features/search/routes';
import { userRoutes } from './features/users/routes';
import { healthRoute } from './http/health';
import type { Route } from './http/route';

export const ROUTES: readonly Route[] = [
  healthRoute,
  ...authRoutes,
  ...homeRoutes,
  ...userRoutes,
  ...auditRoutes,
  ...caseRoutes,
  ...procedureRoutes,
  ...keyDateRoutes,
  ...messageRoutes,
  ...documentRoutes,
  ...searchRoutes,
  ...caseFileRoutes,
  ...overviewRoutes,
  ...benefitRoutes,
  ...providerRoutes,
  ...appointmentRoutes,
  ...leaveRoutes,
  ...agendaRoutes,
  ...noticeRoutes,
  ...importRoutes,
  ...exportRoutes,
];
