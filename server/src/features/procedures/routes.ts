import { LEGAL_ROLES, pageQuery, procedureChanges, procedureInput } from '@docketwell/domain';
import { createRoute, route, type Route } from '../../http/route';
import { listProcedures, readProcedure } from './presenter';
import { addProcedure, deleteProcedure, editProcedure } from './service';

export const procedureRoutes: Route[] = [
  route('GET /cases/:id/procedures', LEGAL_ROLES, (call, { id, query }) =>
    listProcedures(call, id(), query(pageQuery)),
  ),
  createRoute('POST /cases/:id/procedures', LEGAL_ROLES, (call, { id, body }) =>
    addProcedure(call, id(), body(procedureInput)),
  ),
  route('GET /procedures/:id', LEGAL_ROLES, (call, { id }) => readProcedure(call, id())),
  route('PATCH /procedures/:id', ['legal_officer'], (call, { id, body }) =>
    editProcedure(call, id(), body(procedureChanges)),
  ),
  route('DELETE /procedures/:id', ['legal_officer'], (call, { id }) => deleteProcedure(call, id())),
];
