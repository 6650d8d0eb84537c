import { LEGAL_ROLES, messageInput, pageQuery, readPosition } from '@docketwell/domain';
import { createRoute, route, type Route } from '../../http/route';
import { listMessages } from './presenter';
import { markMessagesRead, sendMessage } from './service';

export const messageRoutes: Route[] = [
  route('GET /cases/:id/messages', LEGAL_ROLES, (call, { id, query }) => listMessages(call, id(), query(pageQuery))),
  createRoute('POST /cases/:id/messages', LEGAL_ROLES, (call, { id, body }) =>
    sendMessage(call, id(), body(messageInput)),
  ),
  route('POST /cases/:id/messages/read', LEGAL_ROLES, (call, { id, body }) =>
    markMessagesRead(call, id(), body(readPosition).position ?? undefined),
  ),
];
