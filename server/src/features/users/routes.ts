import { userChanges, userInput, userQuery } from '@docketwell/domain';
import { createRoute, route, type Route } from '../../http/route';
import { listUsers, readUser } from './presenter';
import { editUser, inviteUser, resendInvitation, unlockUser } from './service';

export const userRoutes: Route[] = [
  route('GET /users', ['admin'], (call, { query }) => listUsers(call, query(userQuery))),
  createRoute('POST /users', ['admin'], (call, { body }) => inviteUser(call, body(userInput))),
  route('GET /users/:id', ['admin'], (call, { id }) => readUser(call, id())),
  route('PATCH /users/:id', ['admin'], (call, { id, body }) => editUser(call, id(), body(userChanges))),
  route('POST /users/:id/unlock', ['admin'], (call, { id }) => unlockUser(call, id())),
  route('POST /users/:id/invitation', ['admin'], (call, { id }) => resendInvitation(call, id())),
];
