import {
  CASE_STATUS_LABELS,
  CASE_TYPE_LABELS,
  countOf,
  describeAuditEntry,
  formatDate,
  keyDateTitle,
  PROCEDURE_KIND_LABELS,
  wallClock,
  type Case,
  type Instant,
} from '@docketwell/domain';
import { Eta } from 'eta';
import { PAGE_TEMPLATE } from './pageTemplate';
import type { CaseFile } from './service';

export const DOCUMENTS_FOLDER = 'documents';

const eta = new Eta({ autoEscape: true, autoTrim: false });
const template = eta.compile(PAGE_TEMPLATE);

function summaryOf(legalCase: Case): [label: string, value: string | null][] {
  const { firstHearingDate, nextActionDate } = legalCase;
  return [
    ['Status', CASE_STATUS_LABELS[legalCase.status]],
    ['Type', CASE_TYPE_LABELS[legalCase.type]],
    ['Court reference', legalCase.courtRef],
    ['Opposing party', legalCase.opposingParty],
    ['Lawyer', legalCase.lawyerName],
    ['Opened', formatDate(legalCase.openedOn)],
    ['Opened by', legalCase.createdByName],
    ['First hearing', firstHearingDate && formatDate(firstHearingDate)],
    ['Next action', nextActionDate && formatDate(nextActionDate)],
  ];
}

export function renderPage(caseFile: CaseFile, timeZone: string): string {
  const addresses = caseFile.documents.map(
    ({ id, entryName }) => [id, `${DOCUMENTS_FOLDER}/${encodeURIComponent(entryName)}`] as const,
  );
  return eta.render(template, {
    ...caseFile,
    summary: summaryOf(caseFile.legalCase).filter(([, value]) => value),
    addresses: new Map(addresses),
    notDone: caseFile.legalCase.status === 'Closed' ? 'Not done when the case was closed' : 'Open',
    timeZone,
    kindLabels: PROCEDURE_KIND_LABELS,
    countOf,
    describeAuditEntry,
    formatDate,
    keyDateTitle,
    formatInstant(instant: Instant): string {
      const { date, time } = wallClock(new Date(instant), timeZone);
      return `${formatDate(date)}, ${time}`;
    },
  });
}
