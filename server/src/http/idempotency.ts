import { invalid, refuse } from '@docketwell/domain';
import type { Request } from 'express';
import type { Call, Caller } from '../call';
import { takeTurn } from '../db/locks';
import { raw, sql } from '../db/sql';

/** The stored key starts with its author's id, so two people's keys never meet. */
export function idempotencyKeyOf(req: Request, caller: Caller): string | null {
  const key = req.get('Idempotency-Key');
  if (!key) return null;
  if (key.length > 100) refuse(invalid('Idempotency-Key', 'An Idempotency-Key has at most 100 characters.'));
  return `${caller.id}:${key}`;
}

/**
 * Runs `create` in a transaction, unless a row of the model already holds the call's key, and gives the row's id.
 * `create` stores `call.idempotencyKey` on the row. The caller then reads that row under its own access.
 */
export async function createOnce(
  { db, idempotencyKey }: Call,
  model: { tableName: string },
  create: () => Promise<{ id: string }>,
): Promise<string> {
  const row = await db.transaction(async () => {
    if (!idempotencyKey) return create();
    await takeTurn(db, idempotencyKey);
    const earlier = await db.first<{ id: string }>(
      sql`SELECT id FROM ${raw(model.tableName)} WHERE idempotency_key = ${idempotencyKey}`,
    );
    return earlier ?? create();
  });
  return row.id;
}
