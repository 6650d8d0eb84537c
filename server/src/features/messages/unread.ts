import type { Caller } from '../../call';
import { sql, type Sql } from '../../db/sql';

// Everything here speaks of the case `c`. Messages older than the caller's account count as read.

export function messagesBeforeAccount({ createdAt }: Caller): Sql {
  return sql`(SELECT count(*)::int FROM messages m WHERE m.case_id = c.id AND m.sent_at < ${createdAt})`;
}

const writtenInSinceAccount = ({ createdAt }: Caller): Sql => sql`c.last_message_at >= ${createdAt}`;
const ownPosition = ({ id }: Caller): Sql => sql`seen.case_id = c.id AND seen.user_id = ${id}`;

function messagesAfter(caller: Caller, position: Sql): Sql {
  return sql`CASE WHEN ${writtenInSinceAccount(caller)} THEN c.message_count - coalesce(
    ${position}, CASE WHEN c.created_at < ${caller.createdAt} THEN ${messagesBeforeAccount(caller)} ELSE 0 END
  ) ELSE 0 END`;
}

export function unreadMessageCount(caller: Caller): Sql {
  return messagesAfter(caller, sql`(SELECT seen.position FROM read_positions seen WHERE ${ownPosition(caller)})`);
}

// These two may span every case, so they let the planner hash the read positions rather than look each one up.

export function hasUnreadMessages(caller: Caller): Sql {
  return sql`${writtenInSinceAccount(caller)} AND NOT EXISTS (
    SELECT FROM read_positions seen WHERE ${ownPosition(caller)} AND seen.position >= c.message_count)`;
}

export function unreadMessageTotal(caller: Caller, where: Sql): Sql {
  return sql`(
    SELECT coalesce(sum(${messagesAfter(caller, sql`seen.position`)}), 0)::int
    FROM cases c LEFT JOIN read_positions seen ON ${ownPosition(caller)} WHERE ${where})`;
}
