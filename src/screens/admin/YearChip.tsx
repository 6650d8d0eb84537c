import type { ReactElement } from 'react';
import { FilterChip } from '../../components/sheets';
import { useThisYear } from '../../hooks/useUser';

const YEARS_OFFERED = 9;

export function YearChip({ year, onChange }: { year: number; onChange(year: number): void }): ReactElement {
  const nextYear = useThisYear() + 1;
  const options = Array.from({ length: YEARS_OFFERED }, (_, back) => ({
    value: nextYear - back,
    label: String(nextYear - back),
  }));
  return <FilterChip title="Year" options={options} value={year} onChange={onChange} />;
}
