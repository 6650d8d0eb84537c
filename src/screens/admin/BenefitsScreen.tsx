import { countOf, formatMoney, type BenefitInput } from '@docketwell/domain';
import { useState, type ReactElement } from 'react';
import { ButtonRow, Choices, InitialsTile, RowCard, SearchField } from '../../components/basics';
import { useSpreadsheets } from '../../components/documents';
import { PagedList, Screen, SideScroll } from '../../components/layout';
import { useBenefits, useEmployeesWithoutBenefit } from '../../hooks/data/benefits';
import { useSearch } from '../../hooks/useSettled';
import { useShowForm } from '../../hooks/useSheet';
import { useThisYear } from '../../hooks/useUser';
import type { ScreenProps } from '../../types/routes';
import type { Action } from '../../types/ui';
import { dotted } from '../../utils/text';
import { BenefitCopySheet } from './BenefitCopySheet';
import { BenefitSheet } from './BenefitSheet';
import { YearChip } from './YearChip';

const VIEWS = [
  { value: undefined, label: 'Set' },
  { value: 'missing', label: 'Not yet set' },
] as const;

const NO_MATCH = { icon: 'search', title: 'Nobody matches' } as const;

export function BenefitsScreen({ route: { params }, navigation }: ScreenProps<'Benefits'>): ReactElement {
  const [search, showForm, spreadsheets] = [useSearch(), useShowForm(), useSpreadsheets()];
  const [year, setYear] = useState(useThisYear());
  const benefits = useBenefits({ year, q: search.q });
  const missing = useEmployeesWithoutBenefit({ year, q: search.q });
  const usual = { currency: useBenefits({ year }).data?.[0]?.currency };

  const edit = (start: Partial<BenefitInput>, employee?: { id: string; fullName: string }): void =>
    showForm((close) => <BenefitSheet {...{ year, employee, start, close }} />);
  const copyInto = (target: number): Action => ({
    label: `Copy ${target - 1} to ${target}`,
    icon: 'copy-outline',
    onPress: () => showForm((close) => <BenefitCopySheet year={target} close={close} />),
  });
  const fill: Action = { label: 'Set for all who have none', icon: 'people-outline', onPress: () => edit(usual) };

  return (
    <Screen
      title="Benefits"
      menu={[
        fill,
        copyInto(year),
        copyInto(year + 1),
        spreadsheets.exporting('insurance', { year }),
        spreadsheets.exporting('leave', { year }),
      ]}
      search={<SearchField search={search} label="Search by name or e-mail" />}
      toolbar={
        <SideScroll>
          <YearChip year={year} onChange={setYear} />
          <Choices
            label="Show"
            layout="line"
            options={VIEWS}
            value={params?.show}
            onChange={(show) => navigation.setParams({ show })}
          />
        </SideScroll>
      }
    >
      {params?.show ? (
        <PagedList
          key="missing"
          list={missing}
          header={!search.q && !!missing.data?.length && <ButtonRow actions={[fill, copyInto(year)]} />}
          empty={
            search.q
              ? NO_MATCH
              : { icon: 'checkmark-circle', tint: 'green', title: `Every employee has benefits for ${year}` }
          }
        >
          {(employee) => (
            <RowCard
              leading={<InitialsTile name={employee.fullName} tint="amber" />}
              title={employee.fullName}
              detail={employee.email}
              onPress={() => edit(usual, employee)}
            />
          )}
        </PagedList>
      ) : (
        <PagedList
          list={benefits}
          empty={{
            ...(search.q ? NO_MATCH : { icon: 'wallet', title: `No benefits for ${year} yet` }),
            action: { label: 'See who has none', onPress: () => navigation.setParams({ show: 'missing' }) },
          }}
        >
          {(benefit) => (
            <RowCard
              leading={<InitialsTile name={benefit.userName} />}
              title={benefit.userName}
              detail={dotted(
                formatMoney(benefit.insuranceLimit, benefit.currency),
                countOf(benefit.sickDaysAllowed, 'sick day'),
              )}
              onPress={() => benefit.year === year && edit(benefit, { id: benefit.userId, fullName: benefit.userName })}
            />
          )}
        </PagedList>
      )}
    </Screen>
  );
}
