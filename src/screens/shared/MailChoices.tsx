import { hasRole, MAIL_KINDS, type MailKind, type Role } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { Heading, RuledCard, Toggle } from '../../components/basics';
import { Awaited } from '../../components/feedback';
import { useMailPreferences, useNoticeWrites } from '../../hooks/data/notices';
import { useUser } from '../../hooks/useUser';

const MAILS: Record<MailKind, { label: string; detail?: string; roles: Role[] }> = {
  assignments: { label: 'A case is assigned to me', roles: ['lawyer'] },
  leaveRequests: { label: 'A leave request needs my decision', roles: ['manager'] },
  leaveDecisions: { label: 'My leave request is decided', roles: ['employee'] },
  cancelledAppointments: { label: 'My appointment is cancelled', roles: ['employee'] },
  digest: {
    label: 'Morning digest',
    detail: 'Only when something is due or overdue',
    roles: ['legal_officer', 'lawyer', 'employee'],
  },
};

export function MailChoices(): ReactElement | null {
  const [user, preferences, { changeMailPreferences }] = [useUser(), useMailPreferences(), useNoticeWrites()];
  const kinds = MAIL_KINDS.filter((kind) => hasRole(user, ...MAILS[kind].roles));
  if (kinds.length === 0) return null;

  return (
    <>
      <Heading title="E-mail notices" />
      <Awaited read={preferences}>
        {(wanted) => (
          <RuledCard>
            {kinds.map((kind) => (
              <Toggle
                key={kind}
                {...MAILS[kind]}
                checked={wanted[kind]}
                onChange={(checked) => changeMailPreferences({ [kind]: checked })}
              />
            ))}
          </RuledCard>
        )}
      </Awaited>
    </>
  );
}
