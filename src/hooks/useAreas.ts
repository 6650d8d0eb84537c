import { countOf, hasRole, type HomeCounts, type Role } from '@docketwell/domain';
import { ROLE_TINTS } from '../constants/looks';
import type { Tint } from '../types/ui';
import { dotted } from '../utils/text';
import { useHomeCounts } from './data/accounts';
import { useUser } from './useUser';

const AREAS = [
  { role: 'legal_officer', route: 'Cases', label: 'Legal Dept', icon: 'library' },
  { role: 'lawyer', route: 'MyCases', label: 'Lawyer', icon: 'briefcase' },
  { role: 'employee', route: 'Medical', label: 'Medical', icon: 'medkit' },
  { role: 'manager', route: 'Approvals', label: 'Approvals', icon: 'checkmark-done' },
  { role: 'admin', route: 'Admin', label: 'Admin', icon: 'settings' },
] as const;

/** The part of the app that a role opens: a tile on Home, and a line in the sidebar. */
export type Area = (typeof AREAS)[number] & { tint: Tint; count: number; detail: string };

type Waiting = [count: number | undefined, singular: string, plural?: string];

function waitingFor({ legalDept, lawyer, medical, approvals, admin }: HomeCounts): Record<Role, Waiting[]> {
  return {
    legal_officer: [
      [legalDept?.needsLawyer, 'needs a lawyer', 'need a lawyer'],
      [legalDept?.overdue, 'overdue'],
      [legalDept?.unreadMessages, 'unread'],
    ],
    lawyer: [
      [lawyer?.newCases, 'new'],
      [lawyer?.overdue, 'overdue'],
      [lawyer?.unreadMessages, 'unread'],
    ],
    employee: [
      [medical?.pendingRequests, 'request pending', 'requests pending'],
      [medical?.upcomingAppointments, 'appointment', 'appointments'],
    ],
    manager: [[approvals?.pending, 'waiting for you']],
    admin: [
      [admin?.outcomesDue, 'outcome to record', 'outcomes to record'],
      [admin?.withoutBenefit, 'without benefits'],
      [admin?.withoutManager, 'without a manager'],
      [admin?.strandedRequests, 'stranded'],
    ],
  };
}

export function useAreas(): Area[] {
  const user = useUser();
  const counts = useHomeCounts().data;

  return AREAS.filter(({ role }) => hasRole(user, role)).map((area) => {
    const waiting = counts ? waitingFor(counts)[area.role] : [];
    const words = dotted(
      ...waiting.map(
        ([count, singular, plural = singular]) => count && countOf(count, singular, plural).replace(' ', '\u00a0'),
      ),
    );
    const count = waiting.reduce((sum, [part = 0]) => sum + part, 0);
    return { ...area, tint: ROLE_TINTS[area.role], count, detail: counts ? words || 'Nothing waiting' : '' };
  });
}
