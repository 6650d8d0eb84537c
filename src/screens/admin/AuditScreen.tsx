import {
  ADMIN_AUDIT_ENTITIES,
  AUDIT_ENTITY_LABELS,
  describeAuditEntry,
  type AdminAuditEntity,
  type AuditEntry,
} from '@docketwell/domain';
import { useState, type ReactElement } from 'react';
import { AppText, AuditLines, Chip, Columns, RowCard } from '../../components/basics';
import { DateBox, Field, wholeDate } from '../../components/forms';
import { PagedList, Screen, SideScroll } from '../../components/layout';
import { FilterChip, LookupChip, Sheet } from '../../components/sheets';
import { useAuditLog } from '../../hooks/data/accounts';
import { useShowSheet } from '../../hooks/useSheet';
import { useToday } from '../../hooks/useUser';
import type { Option } from '../../types/ui';
import { momentText } from '../../utils/dates';
import { dotted, isolated, orAll } from '../../utils/text';
import { PersonSheet } from './PersonSheet';

const ENTITIES = orAll(
  'All records',
  ADMIN_AUDIT_ENTITIES.map((value) => ({ value, label: AUDIT_ENTITY_LABELS[value] })),
);
const ANYBODY = { value: '', label: 'Anybody' };

export function AuditScreen(): ReactElement {
  const [entity, setEntity] = useState<AdminAuditEntity>();
  const [actor, setActor] = useState(ANYBODY);
  const [subject, setSubject] = useState(ANYBODY);
  const [period, setPeriod] = useState<{ from: string; to: string } | null>(null);
  const entries = useAuditLog({
    entity,
    userId: actor.value || undefined,
    subjectId: subject.value || undefined,
    from: wholeDate(period?.from),
    to: wholeDate(period?.to),
  });

  const toolbar = (
    <>
      <SideScroll>
        <FilterChip title="Kind of record" options={ENTITIES} value={entity} onChange={setEntity} />
        <PersonFilter word="By" person={actor} onChange={setActor} />
        <PersonFilter word="About" person={subject} onChange={setSubject} />
        <Chip
          role="checkbox"
          label="Dates"
          icon="calendar-outline"
          selected={!!period}
          onPress={() => setPeriod(period ? null : { from: '', to: '' })}
        />
      </SideScroll>
      {period && (
        <Columns count={2} minWidth={160}>
          <Field label="From">
            <DateBox label="From" value={period.from} onChange={(from) => setPeriod({ ...period, from })} />
          </Field>
          <Field label="To">
            <DateBox label="To" value={period.to} onChange={(to) => setPeriod({ ...period, to })} />
          </Field>
        </Columns>
      )}
    </>
  );

  return (
    <Screen title="Audit log" toolbar={toolbar}>
      <PagedList list={entries} empty={{ icon: 'shield-checkmark', title: 'No entry fits these filters' }}>
        {(entry) => <EntryRow entry={entry} />}
      </PagedList>
    </Screen>
  );
}

function PersonFilter({
  word,
  person,
  onChange,
}: {
  word: string;
  person: Option<string>;
  onChange(person: Option<string>): void;
}): ReactElement {
  return (
    <LookupChip
      label={`${word} ${person.value ? person.label : 'anybody'}`}
      filtering={!!person.value}
      onChange={onChange}
    >
      {(onPick) => <PersonSheet title={`${word} whom`} value={person.value} none={ANYBODY.label} onPick={onPick} />}
    </LookupChip>
  );
}

function EntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const showSheet = useShowSheet();
  const { title, lines } = describeAuditEntry(entry);
  const origin = dotted(`By ${isolated(entry.userName ?? 'the operator')}`, momentText(entry.at, useToday()));
  const about = entry.subjectName ? [{ label: 'About', value: entry.subjectName }] : [];

  return (
    <RowCard
      title={title}
      detail={entry.subjectName ?? lines[0]?.value}
      onPress={() =>
        showSheet(() => (
          <Sheet title={title} detail={origin}>
            <AuditLines lines={[...about, ...lines]} />
          </Sheet>
        ))
      }
    >
      <AppText type="caption" tone="quiet">
        {origin}
      </AppText>
    </RowCard>
  );
}
