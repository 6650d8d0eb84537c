import { expect, test } from 'vitest';
import { describeAuditEntry } from './auditText';

test('an edit shows old and new values in words, and leaves ids out', () => {
  const before = { lawyerId: null, lawyerName: null, status: 'Suspended', firstHearingDate: '2027-03-01' };
  const after = { lawyerId: 'an id', lawyerName: 'Zoé', status: 'InProgress', firstHearingDate: null };
  expect(describeAuditEntry({ entity: 'case', action: 'update', before, after })).toEqual({
    title: 'Case edited',
    lines: [
      { label: 'Lawyer', was: 'None', value: 'Zoé' },
      { label: 'Status', was: 'Suspended', value: 'In progress' },
      { label: 'First hearing', was: '1 Mar 2027', value: 'None' },
    ],
  });
});

test('a deletion shows what there was, without its blanks', () => {
  const before = { kind: 'follow-up', description: 'Called the clerk', nextActionDate: null };
  expect(describeAuditEntry({ entity: 'procedure', action: 'delete', before, after: null }).lines).toEqual([
    { label: 'Kind', value: 'Follow-up' },
    { label: 'Description', value: 'Called the clerk' },
  ]);
});
