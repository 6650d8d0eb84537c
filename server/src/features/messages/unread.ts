import type { Caller } from '../../call';
import { sql, type Sql } from '../../db/sql';

export function messagesBeforeAccount({ createdAt }: Caller): Sql {
  return sql`(SELECT count(*)::int FROM messages m WHERE m.case_id = c.id AND m.sent_at < ${createdAt})`;
}

/** How many messages of the case `c` the caller has not read. Those older than their account count as read. */
export function unreadMessageCount(caller: Caller): Sql {
  const { id, createdAt } = caller;
  return sql`CASE WHEN c.last_message_at >= ${createdAt} THEN c.message_count - coalesce(
    (SELECT seen.position FROM read_positions seen WHERE seen.case_id = c.id AND seen.user_id = ${id}),
    CASE WHEN c.created_at < ${createdAt}
      THEN ${messagesBeforeAccount(caller)}
      ELSE 0 END
  ) ELSE 0 END`;
}
