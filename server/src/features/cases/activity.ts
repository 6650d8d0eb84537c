import type { Attributes } from 'sequelize';
import type { Call } from '../../call';
import type { CaseRow } from '../../db/models/legal';
import type { Queries } from '../../db/queries';
import { anyOf, sql } from '../../db/sql';
import { notify, type NoticeDraft } from '../notices/notify';
import { actingAs, idsOfUsers } from '../users/standing';

/** Those who can see the case now. */
export function audienceOf(db: Queries, { lawyerId }: CaseRow): Promise<string[]> {
  return idsOfUsers(
    db,
    anyOf(actingAs('u', 'legal_officer'), lawyerId && sql`u.id = ${lawyerId} AND ${actingAs('u', 'lawyer')}`),
  );
}

/** Ends every write inside a case: saves the case with its new last activity, and tells those who can see it. */
export async function recordActivity(
  call: Call,
  legalCase: CaseRow,
  changes: Partial<Attributes<CaseRow>>,
  notice?: Omit<NoticeDraft, 'userId' | 'caseId'>,
): Promise<void> {
  await legalCase.set({ ...changes, updatedAt: call.clock() }).save();

  const caseId = legalCase.id;
  const audience = await audienceOf(call.db, legalCase);
  if (notice)
    await notify(
      call,
      audience.map((userId) => ({ ...notice, userId, caseId })),
    );
  call.live.hint(audience, { topic: 'legal', caseId });
}
