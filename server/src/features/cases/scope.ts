import { closedProblem, enforce, hasRole, notFound, refuse, type Actor, type Page } from '@docketwell/domain';
import type { Call } from '../../call';
import type { CaseRow } from '../../db/models/legal';
import { anyOf, sql, type Sql } from '../../db/sql';

const seesEveryCase = (actor: Actor): boolean => hasRole(actor, 'legal_officer');

/** Which cases `c` the actor may see. Every read and write of a case, or of anything in one, goes through this. */
export function visibleCases(actor: Actor): Sql {
  return seesEveryCase(actor) ? sql`true` : assignedTo(actor);
}

/** The same rule for a great many rows that name a case. IS TRUE makes the planner hash a lawyer's cases once, not join. */
export function amongVisibleCases(actor: Actor, caseId: Sql): Sql {
  return seesEveryCase(actor)
    ? sql`true`
    : sql`(${caseId} IN (SELECT c.id FROM cases c WHERE ${visibleCases(actor)})) IS TRUE`;
}

export function assignedTo(actor: Actor): Sql {
  return anyOf(hasRole(actor, 'lawyer') && sql`c.lawyer_id = ${actor.id}`);
}

/** `read` puts `allowed` in its query. Only an empty page then needs a second one, to tell it from a hidden case. */
export async function readPageOfCase<Item>(
  { db, caller }: Call,
  id: string,
  read: (allowed: Sql) => Promise<Page<Item>>,
): Promise<Page<Item>> {
  const visibleCase = sql`SELECT c.id FROM cases c WHERE c.id = ${id} AND ${visibleCases(caller)}`;
  const page = await read(sql`EXISTS (${visibleCase})`);
  return page.items.length > 0 || (await db.first(visibleCase)) ? page : refuse(notFound('case'));
}

/** `which` speaks of the case `c`. Locks are taken in the order of ids, so two such calls cannot deadlock. */
export function lockCases({ db, caller }: Call, which: Sql): Promise<CaseRow[]> {
  const { text, values } =
    sql`SELECT c.* FROM cases c WHERE ${which} AND ${visibleCases(caller)} ORDER BY c.id FOR NO KEY UPDATE`;
  return db.sequelize.query(text, { bind: values, model: db.Case, mapToModel: true });
}

/** Every write inside a case starts here, so writes to one case, its closing and its reassignment take turns. */
export async function lockCase(call: Call, id: string, thing = 'case'): Promise<CaseRow> {
  const [legalCase] = await lockCases(call, sql`c.id = ${id}`);
  return legalCase ?? refuse(notFound(thing));
}

export async function lockLiveCase(call: Call, id: string, thing?: string): Promise<CaseRow> {
  const legalCase = await lockCase(call, id, thing);
  enforce(closedProblem(legalCase));
  return legalCase;
}
