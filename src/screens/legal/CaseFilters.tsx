import {
  CASE_STATUS_LABELS,
  CASE_TYPE_LABELS,
  CASE_VIEW_LABELS,
  caseFilter,
  type CaseCounts,
} from '@docketwell/domain';
import { useState, type ReactElement } from 'react';
import { Chip, Choices } from '../../components/basics';
import { LawyerFilter } from '../../components/cases';
import { SideScroll } from '../../components/layout';
import { FilterChip } from '../../components/sheets';
import { useAtDesk } from '../../hooks/useTheme';
import type { CaseListParams } from '../../types/routes';
import { monthName } from '../../utils/dates';
import { optionsFrom, orAll } from '../../utils/text';

const linkFilter = caseFilter.omit({ q: true, mine: true }).catch({});

/** A link can hold anything. One whose filter makes no sense shows every case. */
export function filterFrom(params: unknown): CaseListParams {
  return linkFilter.parse(params);
}

interface Props {
  filter: CaseListParams;
  counts?: CaseCounts;
  lawyerName?: string | null;
  onChange(changes: CaseListParams): void;
}

export function totalOf(counts: CaseCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count);
}

export function CaseFilters({ filter, counts, lawyerName, onChange }: Props): ReactElement {
  const { status, lawyerId, view, type, openedIn, closedIn } = filter;
  // In the long row, a status that came with a link could lie out of sight.
  const [cameWithStatus] = useState(!!status);
  const counted = orAll('All', optionsFrom(CASE_STATUS_LABELS)).map(({ value, label }) => ({
    value,
    label: counts ? `${label} ${(value ? counts[value] : totalOf(counts)).toLocaleString('en')}` : label,
  }));
  const statusProps = { value: status, onChange: (next: typeof status) => onChange({ status: next }) };

  return (
    <SideScroll>
      {!!type && (
        <Chip label={CASE_TYPE_LABELS[type]} icon="close" selected onPress={() => onChange({ type: undefined })} />
      )}
      {!!openedIn && (
        <Chip
          label={`Opened in ${monthName(openedIn)}`}
          icon="close"
          selected
          onPress={() => onChange({ openedIn: undefined })}
        />
      )}
      {!!closedIn && (
        <Chip
          label={`Closed in ${monthName(closedIn)}`}
          icon="close"
          selected
          onPress={() => onChange({ closedIn: undefined })}
        />
      )}
      <LawyerFilter lawyerId={lawyerId} knownName={lawyerName} onChange={(next) => onChange({ lawyerId: next })} />
      <FilterChip
        title="Filter"
        options={orAll('All cases', optionsFrom(CASE_VIEW_LABELS))}
        value={view}
        onChange={(next) => onChange({ view: next })}
      />
      {useAtDesk() || cameWithStatus ? (
        <FilterChip title="Status" options={orAll('All statuses', optionsFrom(CASE_STATUS_LABELS))} {...statusProps} />
      ) : (
        <Choices label="Status" layout="line" options={counted} {...statusProps} />
      )}
    </SideScroll>
  );
}
