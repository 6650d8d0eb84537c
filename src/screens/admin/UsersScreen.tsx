import { ROLE_LABELS, type ManagedUser, type Role, type UserQuery } from '@docketwell/domain';
import { useState, type ReactElement } from 'react';
import { Card, InitialsTile, Inline, Pill, Row, SearchField } from '../../components/basics';
import { useSpreadsheets } from '../../components/documents';
import { PagedList, Screen, SideScroll } from '../../components/layout';
import { FilterChip } from '../../components/sheets';
import { ROLE_TINTS } from '../../constants/looks';
import { useUsers } from '../../hooks/data/accounts';
import { useSearch } from '../../hooks/useSettled';
import type { ScreenProps, UserView } from '../../types/routes';
import { optionsFrom, orAll } from '../../utils/text';

const VIEW_LABELS: Record<UserView, string> = {
  active: 'Active',
  deactivated: 'Deactivated',
  'without-manager': 'Without a manager',
};
const VIEW_QUERIES: Record<UserView, UserQuery> = {
  active: { active: true },
  deactivated: { active: false },
  'without-manager': { withoutManager: true },
};

export function UsersScreen({ route: { params }, navigation }: ScreenProps<'Users'>): ReactElement {
  const search = useSearch();
  const spreadsheets = useSpreadsheets();
  const [role, setRole] = useState<Role>();
  const query = { q: search.q, role, ...(params?.show && VIEW_QUERIES[params.show]) };

  return (
    <Screen
      title="Users"
      action={{ label: 'Invite', icon: 'person-add', onPress: () => navigation.navigate('UserForm') }}
      menu={[spreadsheets.importing('people'), spreadsheets.exporting('people', query)]}
      search={<SearchField search={search} label="Search by name or e-mail" />}
      toolbar={
        <SideScroll>
          <FilterChip
            title="Role"
            options={orAll('All roles', optionsFrom(ROLE_LABELS))}
            value={role}
            onChange={setRole}
          />
          <FilterChip
            title="Filter"
            options={orAll('Everybody', optionsFrom(VIEW_LABELS))}
            value={params?.show}
            onChange={(show) => navigation.setParams({ show })}
          />
        </SideScroll>
      }
    >
      <PagedList
        list={useUsers(query)}
        empty={{
          icon: 'people',
          title: 'Nobody matches',
          detail: 'Change the search or the filters, or invite somebody.',
        }}
      >
        {(user) => <UserCard user={user} onPress={() => navigation.navigate('UserForm', { id: user.id })} />}
      </PagedList>
    </Screen>
  );
}

function UserCard({
  user: { fullName, email, roles, active, signInLocked },
  onPress,
}: {
  user: ManagedUser;
  onPress(): void;
}): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row leading={<InitialsTile name={fullName} tint={active ? 'teal' : 'grey'} />} title={fullName} detail={email} />
      <Inline wrap>
        {!active && <Pill label="Deactivated" tint="grey" icon="ban" />}
        {signInLocked && <Pill label="Sign-in locked" tint="red" icon="lock-closed" />}
        {roles.map((role) => (
          <Pill key={role} label={ROLE_LABELS[role]} tint={ROLE_TINTS[role]} />
        ))}
      </Inline>
    </Card>
  );
}
