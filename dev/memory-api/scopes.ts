import { actsAs, closedProblem, enforce, hasRole, type DocumentLink } from '@docketwell/domain';
import type { Call } from './call';
import { byId, required, where } from './lists';
import type { AppointmentRow, CaseRow, DocumentRow, LeaveRow, Tables, UserRow } from './tables';

export const userOf = ({ users }: Tables, id: string): UserRow => required(users, id, 'user');
export const nameOf = ({ users }: Tables, id: string | null): string | null => byId(users, id)?.fullName ?? null;

export function approverOf(tables: Tables, userId: string): UserRow | null {
  const manager = byId(tables.users, userOf(tables, userId).managerId);
  return actsAs(manager, 'manager') ? manager : null;
}

export function seesCase(user: UserRow, { lawyerId }: CaseRow): boolean {
  return actsAs(user, 'legal_officer') || (actsAs(user, 'lawyer') && user.id === lawyerId);
}

export const visibleCases = ({ cases, caller }: Call): CaseRow[] => cases.filter((row) => seesCase(caller, row));
export const requireCase = (call: Call, id: string | null | undefined): CaseRow =>
  required(visibleCases(call), id, 'case');

export function requireLiveCase(call: Call, id: string | null | undefined): CaseRow {
  const legalCase = requireCase(call, id);
  enforce(closedProblem(legalCase));
  return legalCase;
}

export function inVisibleCases<Part extends { caseId: string | null }>(call: Call, parts: Part[]): Part[] {
  return parts.filter(({ caseId }) => byId(visibleCases(call), caseId));
}

export function inCase<Part extends { caseId: string | null }>(call: Call, parts: Part[], caseId: string): Part[] {
  requireCase(call, caseId);
  return parts.filter((part) => part.caseId === caseId);
}

/** The caller's own appointments or leave. */
export function own<Owned extends { userId: string }>({ caller }: Call, rows: Owned[]): Owned[] {
  return rows.filter(({ userId }) => userId === caller.id && hasRole(caller, 'employee'));
}

export function visibleAppointments(call: Call): AppointmentRow[] {
  return hasRole(call.caller, 'admin') ? call.appointments : own(call, call.appointments);
}

export function routedLeave(call: Call): LeaveRow[] {
  const routed = hasRole(call.caller, 'manager') ? where(call.leave, { managerId: call.caller.id }) : [];
  return routed.filter(({ decidedAt, userId }) => decidedAt ?? approverOf(call, userId) === call.caller);
}

export const visibleLeave = (call: Call): LeaveRow[] => [...own(call, call.leave), ...routedLeave(call)];

export function documentLinks({ documents }: Tables, values: Partial<DocumentRow>): DocumentLink[] {
  return where(documents, values).map(({ id, title, fileName, mimeType }) => ({ id, title, fileName, mimeType }));
}
