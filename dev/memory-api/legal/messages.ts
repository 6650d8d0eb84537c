import {
  FOREIGN_DOCUMENT,
  LEGAL_ROLES,
  messageInput,
  parseInput,
  refuse,
  type Message,
  type MessageInput,
} from '@docketwell/domain';
import type { Api } from '../../../src/types/api';
import { markNoticesRead } from '../agenda/notices';
import { createOnce, type Call, type Routes } from '../call';
import { byId, pageOf, required } from '../lists';
import { documentLinks, inCase, inVisibleCases, requireCase, userOf } from '../scopes';
import { insert, type MessageRow } from '../tables';
import { recordActivity } from './activity';

function present(call: Call, row: MessageRow): Message {
  const document = byId(documentLinks(call, { caseId: row.caseId }), row.documentId);
  return { ...row, senderName: userOf(call, row.senderId).fullName, document, documentId: document?.id ?? null };
}

function markRead(call: Call, caseId: string, position: number): void {
  for (const { id, readBy } of inCase(call, call.messages, caseId).slice(0, position)) {
    if (!readBy.includes(call.caller.id)) readBy.push(call.caller.id);
    markNoticesRead(call, { targetId: id });
  }
}

function send(call: Call, caseId: string, input: MessageInput): MessageRow {
  const position = inCase(call, call.messages, caseId).length + 1;
  if (input.documentId && byId(call.documents, input.documentId)?.caseId !== caseId) refuse(FOREIGN_DOCUMENT);

  const row = insert(call.messages, {
    ...input,
    caseId,
    position,
    senderId: call.caller.id,
    sentAt: call.now,
    readBy: [],
  });
  markRead(call, caseId, position);
  recordActivity(call, requireCase(call, caseId), null, { kind: 'message_sent', targetId: row.id });
  return row;
}

export const messageCalls = ({ read, write }: Routes): Api['messages'] => ({
  list: read(LEGAL_ROLES, (call, caseId, query) => {
    const { items, nextCursor } = pageOf(inCase(call, call.messages, caseId).reverse(), query);
    return { items: items.reverse().map((row) => present(call, row)), nextCursor };
  }),
  send: write(LEGAL_ROLES, (call, caseId, input, key) => {
    const id = createOnce(call, key, () => send(call, caseId, parseInput(messageInput, input)));
    return present(call, required(inVisibleCases(call, call.messages), id, 'message'));
  }),
  markRead: write(LEGAL_ROLES, markRead),
});
