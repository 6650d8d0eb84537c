import type { ManagedUser } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { ButtonRow } from '../../components/basics';
import { Callout } from '../../components/feedback';
import { Field } from '../../components/forms';
import { useConfirm } from '../../components/sheets';
import { useUserWrites } from '../../hooks/data/accounts';
import { useToast } from '../../hooks/useToast';

/** These act at once, apart from the form around them. */
export function AccountActions({ user: { id, fullName, active, signInLocked } }: { user: ManagedUser }): ReactElement {
  const [writes, confirm, toast] = [useUserWrites(), useConfirm(), useToast()];

  async function deactivate(): Promise<void> {
    const message =
      'They are signed out at once. Their future appointments and pending leave are cancelled, and their history stays.';
    if (!(await confirm({ title: `Deactivate ${fullName}?`, message, confirm: 'Deactivate', destructive: true })))
      return;
    await writes.update(id, { active: false });
    toast('Account deactivated');
  }

  return (
    <Field label="Access">
      {!active && <Callout kind="warning" icon="ban" message="This account is deactivated, and cannot sign in." />}
      {signInLocked && (
        <Callout kind="warning" icon="lock-closed" message="Sign-in is locked after too many wrong or unused codes." />
      )}
      <ButtonRow
        actions={[
          signInLocked && {
            label: 'Unlock sign-in',
            onPress: () => writes.unlock(id).then(() => toast('Sign-in unlocked')),
          },
          active && {
            label: 'Resend invitation',
            onPress: () => writes.resendInvitation(id).then(() => toast('Invitation sent')),
          },
          active && { label: 'Deactivate', destructive: true, onPress: deactivate },
          !active && {
            label: 'Reactivate',
            onPress: () => writes.update(id, { active: true }).then(() => toast('Account reactivated')),
          },
        ]}
      />
    </Field>
  );
}
