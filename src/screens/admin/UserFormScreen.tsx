import { completeRoles, ROLE_LABELS, userInput, type ManagedUser } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormScreen, ManyField, SelectField, TextField } from '../../components/forms';
import { AwaitedScreen } from '../../components/layout';
import { useManagedUser, useUserWrites } from '../../hooks/data/accounts';
import { useAppForm } from '../../hooks/useAppForm';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/routes';
import { optionsFrom } from '../../utils/text';
import { changedFields } from '../../utils/values';
import { AccountActions } from './AccountActions';
import { PersonSheet } from './PersonSheet';

const NO_MANAGER = 'No manager';

export function UserFormScreen({ route: { params } }: ScreenProps<'UserForm'>): ReactElement {
  return params?.id ? <Editing id={params.id} /> : <UserForm />;
}

function Editing({ id }: { id: string }): ReactElement {
  return (
    <AwaitedScreen title="Edit user" read={useManagedUser(id)}>
      {(edited) => <UserForm edited={edited} />}
    </AwaitedScreen>
  );
}

function UserForm({ edited }: { edited?: ManagedUser }): ReactElement {
  const navigation = useNavigation();
  const [writes, toast] = [useUserWrites(), useToast()];
  const form = useAppForm({
    name: `user:${edited?.id}`,
    schema: userInput,
    edited,
    initial: {
      fullName: edited?.fullName ?? '',
      email: edited?.email ?? '',
      roles: edited?.roles ?? [],
      managerId: edited?.managerId ?? '',
      active: edited?.active ?? true,
    },
    save: (input, { idempotencyKey, base }) =>
      base ? writes.update(base.id, changedFields(base, input)) : writes.invite(input, idempotencyKey),
    onSaved({ email }) {
      toast(edited ? 'User saved' : `Invitation sent to ${email}`);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={edited ? 'Edit user' : 'Invite a user'}
      form={form}
      submitLabel={edited ? 'Save user' : 'Send invitation'}
    >
      <TextField {...form.field('fullName')} label="Full name" autoCapitalize="words" autoFocus={!edited} />
      <TextField
        {...form.field('email')}
        label="Work e-mail"
        inputMode="email"
        autoCapitalize="none"
        hint={edited && 'A change signs them out, and is announced to the old address.'}
      />
      <ManyField
        {...form.field('roles')}
        label="Roles"
        options={optionsFrom(ROLE_LABELS)}
        complete={completeRoles}
        hint="A manager is also an employee."
      />
      <SelectField
        {...form.field('managerId')}
        label="Manager"
        placeholder={NO_MANAGER}
        initialLabel={edited?.managerName}
        hint="Decides their sick leave requests."
        optional
      >
        {(picking) => (
          <PersonSheet
            {...picking}
            none={NO_MANAGER}
            among={{ role: 'manager', active: true }}
            exceptId={edited?.id}
            whenEmpty="Nobody else has the manager role yet."
          />
        )}
      </SelectField>
      {edited && <AccountActions user={edited} />}
    </FormScreen>
  );
}
