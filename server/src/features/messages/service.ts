import { FOREIGN_DOCUMENT, refuse, type Message, type MessageInput } from '@docketwell/domain';
import type { Call } from '../../call';
import { sql } from '../../db/sql';
import { createOnce } from '../../http/idempotency';
import { audienceOf, recordActivity } from '../cases/activity';
import { lockCase } from '../cases/scope';
import { markNoticesRead } from '../notices/notify';
import { addToSearch, messageEntry } from '../search/entries';
import { readMessage } from './presenter';
import { messagesBeforeAccount } from './unread';

async function advanceReadPosition(call: Call, caseId: string, position: number): Promise<void> {
  await call.db.run(sql`
    INSERT INTO read_positions AS seen VALUES (${caseId}, ${call.caller.id}, ${position})
    ON CONFLICT (case_id, user_id) DO UPDATE SET position = greatest(seen.position, excluded.position)`);
  await markNoticesRead(
    call,
    sql`
    n.case_id = ${caseId} AND n.target_id IN (SELECT id FROM messages WHERE case_id = ${caseId} AND position <= ${position})`,
  );
}

/** Allowed on a Closed case too. Whoever writes has read what came before. */
export async function sendMessage(call: Call, caseId: string, { body, documentId }: MessageInput): Promise<Message> {
  const { db, caller, clock, idempotencyKey } = call;
  const id = await createOnce(call, db.Message, async () => {
    const legalCase = await lockCase(call, caseId);
    if (documentId && (await db.Document.count({ where: { id: documentId, caseId, deleted: false } })) === 0) {
      refuse(FOREIGN_DOCUMENT);
    }

    const [position, sentAt] = [legalCase.messageCount + 1, clock()];
    const message = await db.Message.create({
      caseId,
      position,
      senderId: caller.id,
      body,
      documentId,
      sentAt,
      idempotencyKey,
    });
    await addToSearch(db, [messageEntry(message)]);
    await advanceReadPosition(call, caseId, position);
    await recordActivity(
      call,
      legalCase,
      { messageCount: position, lastMessageAt: sentAt },
      { kind: 'message_sent', targetId: message.id },
    );
    return message;
  });
  return readMessage(call, id);
}

export function markMessagesRead(call: Call, caseId: string, position = Infinity): Promise<void> {
  return call.db.transaction(async () => {
    const legalCase = await lockCase(call, caseId);
    // Reading the first message must not make unread those that are older than the account.
    const { older } = await call.db.one<{ older: number }>(
      sql`SELECT ${messagesBeforeAccount(call.caller)} AS older FROM cases c WHERE c.id = ${caseId}`,
    );
    await advanceReadPosition(call, caseId, Math.max(older, Math.min(position, legalCase.messageCount)));
    call.live.hint(await audienceOf(call.db, legalCase), { topic: 'legal', caseId });
  });
}
