import {
  cachedCases,
  caseChanges,
  caseFilter,
  caseInput,
  caseQuery,
  handoverInput,
  lawyerQuery,
  LEGAL_ROLES,
  pageQuery,
  ROLES,
  statusMove,
} from '@docketwell/domain';
import { createRoute, route, type Route } from '../../http/route';
import { handOverCases } from './assignment';
import { countCasesByStatus } from './counts';
import { listLawyers } from './lawyers';
import { listCaseHistory, listCases, listGrantedCases, readCase } from './presenter';
import { editCase, markCaseSeen, moveCase, openCase } from './service';

export const caseRoutes: Route[] = [
  route('GET /cases', LEGAL_ROLES, (call, { query }) => listCases(call, query(caseQuery))),
  createRoute('POST /cases', ['legal_officer'], (call, { body }) => openCase(call, body(caseInput))),
  route('GET /cases/counts', LEGAL_ROLES, (call, { query }) => countCasesByStatus(call, query(caseFilter))),
  route('POST /cases/granted', ROLES, (call, { body }) => listGrantedCases(call, body(cachedCases).caseIds)),
  route('GET /cases/:id', LEGAL_ROLES, (call, { id }) => readCase(call, id())),
  route('PATCH /cases/:id', ['legal_officer'], (call, { id, body }) => editCase(call, id(), body(caseChanges))),
  route('POST /cases/:id/status', ['legal_officer'], (call, { id, body }) =>
    moveCase(call, id(), body(statusMove).status),
  ),
  route('POST /cases/:id/seen', LEGAL_ROLES, (call, { id }) => markCaseSeen(call, id())),
  route('GET /cases/:id/history', LEGAL_ROLES, (call, { id, query }) => listCaseHistory(call, id(), query(pageQuery))),
  route('GET /lawyers', ['legal_officer'], (call, { query }) => listLawyers(call, query(lawyerQuery))),
  route('POST /handovers', ['legal_officer'], (call, { body }) => handOverCases(call, body(handoverInput))),
];
