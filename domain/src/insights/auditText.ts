import { ROLE_LABELS, type AuditAction, type AuditEntity, type AuditEntry, type AuditValue } from '../accounts';
import { formatDate } from '../common';
import { CASE_STATUS_LABELS, CASE_TYPE_LABELS, PROCEDURE_KIND_LABELS } from '../legal';
import { APPOINTMENT_STATUS_LABELS, PROVIDER_TYPE_LABELS, WEEKDAY_LABELS } from '../medical';

export const AUDIT_ENTITY_LABELS: Record<AuditEntity, string> = {
  case: 'Case',
  procedure: 'Procedure',
  key_date: 'Key date',
  document: 'Document',
  user: 'User',
  benefit: 'Benefit',
  provider: 'Provider',
  appointment: 'Appointment',
  leave_request: 'Leave request',
  export: 'Spreadsheet',
};

const ACTION_WORDS: Record<AuditAction, string> = {
  create: 'added',
  update: 'edited',
  delete: 'deleted',
  status: 'status changed',
  assign: 'assigned',
  done: 'marked done',
  reopen: 'reopened',
  open: 'opened',
  export: 'exported',
  unlock: 'unlocked',
  outcome: 'outcome recorded',
  approve: 'approved',
  reject: 'rejected',
  cancel: 'cancelled',
  withdraw: 'approval withdrawn',
};

type Wording = (value: string) => string;

function fromLabels(labels: Record<string, string>): Wording {
  return (value) => labels[value] ?? value;
}

/** In the order shown. Ids are stored too, but mean nothing to a reader. */
const FIELDS: [field: string, label: string, wording?: Wording][] = [
  ['number', 'Number'],
  ['title', 'Title'],
  ['name', 'Name'],
  ['fullName', 'Name'],
  ['email', 'E-mail'],
  ['kind', 'Kind', fromLabels(PROCEDURE_KIND_LABELS)],
  ['type', 'Type', fromLabels({ ...CASE_TYPE_LABELS, ...PROVIDER_TYPE_LABELS })],
  ['lawyerName', 'Lawyer'],
  ['status', 'Status', fromLabels({ ...CASE_STATUS_LABELS, ...APPOINTMENT_STATUS_LABELS })],
  ['roles', 'Roles', fromLabels(ROLE_LABELS)],
  ['managerName', 'Manager'],
  ['courtRef', 'Court reference'],
  ['opposingParty', 'Opposing party'],
  ['year', 'Year'],
  ['date', 'Date', formatDate],
  ['time', 'Time'],
  ['label', 'Label'],
  ['openedOn', 'Opened', formatDate],
  ['firstHearingDate', 'First hearing', formatDate],
  ['nextActionDate', 'Next action', formatDate],
  ['startDate', 'From', formatDate],
  ['endDate', 'To', formatDate],
  ['workingDays', 'Working days'],
  ['description', 'Description'],
  ['authorName', 'Author'],
  ['fileName', 'File'],
  ['insuranceLimit', 'Insurance limit'],
  ['cost', 'Cost'],
  ['currency', 'Currency'],
  ['sickDaysAllowed', 'Sick days'],
  ['city', 'City'],
  ['openHours', 'Opening hours'],
  ['openWeekdays', 'Open on', fromLabels(WEEKDAY_LABELS)],
  ['slotMinutes', 'Slot minutes'],
  ['active', 'Active', fromLabels({ true: 'Yes', false: 'No' })],
];

export interface AuditLine {
  label: string;
  /** Set only where an edit replaced a value. */
  was?: string;
  value: string;
}

const BLANK = 'None';

/** An entry in words, for the screens and the printed case file alike. */
export function describeAuditEntry({ entity, action, before, after }: AuditEntry): {
  title: string;
  lines: AuditLine[];
} {
  const lines = FIELDS.flatMap(([field, label, wording = String]): AuditLine[] => {
    const inWords = (value: AuditValue | undefined): string =>
      [value ?? []]
        .flat()
        .map((part) => wording(String(part)))
        .join(', ');
    const [old, next] = [before?.[field], after?.[field]];

    if (old !== undefined && next !== undefined)
      return [{ label, was: inWords(old) || BLANK, value: inWords(next) || BLANK }];
    const value = inWords(next ?? old);
    return value ? [{ label, value }] : [];
  });
  return { title: `${AUDIT_ENTITY_LABELS[entity]} ${ACTION_WORDS[action]}`, lines };
}
