import { unzip } from '../../../../dev/testing/files';

/** Each private thing in the company: the text that gives it away, and who may read that. */
export function secretsOf({ legalCase, exhibit, lawyer, employee, appointment, report, leaveRequest, approvedLeave }) {
  const secret = (readers, ...signs) => ({ readers, signs });
  return {
    'case content': secret(['officer', 'lawyer'], 'Privileged'),
    'the case’s existence': secret(['officer', 'lawyer'], legalCase.id, legalCase.number, exhibit.id),
    'appointment reason': secret(['employee'], 'Palpitations'),
    'the appointment’s existence': secret(['employee', 'admin'], appointment.id),
    report: secret(['employee', 'admin'], 'Biopsy', report.id),
    'insurance figures': secret(['employee', 'admin'], '7654.32', '1234.56', '6419.76'),
    'leave reason': secret(['employee', 'manager'], 'Migraine'),
    certificate: secret(['employee', 'manager'], 'Neurologist'),
    'manager’s comment': secret(['employee', 'manager'], 'Convalesce'),
    'the leave’s existence': secret(['employee', 'manager', 'admin'], leaveRequest.id, approvedLeave.id),
    'lawyer’s e-mail': secret(['lawyer', 'admin'], lawyer.email),
    'employee’s e-mail': secret(['employee', 'admin'], employee.email),
  };
}

/** An answer's headers and body, with a ZIP or a workbook unpacked. */
export async function textOf({ headers, body }) {
  const isZip = Buffer.isBuffer(body) && body.indexOf('PK') === 0;
  const parts = isZip ? await unzip(body) : [Buffer.isBuffer(body) ? body : JSON.stringify(body)];
  return [...headers, ...parts].join();
}

export const secretsIn = (secrets, text) =>
  Object.keys(secrets).filter((name) => secrets[name].signs.some((sign) => text.includes(sign)));

export const secretsOpenTo = (secrets, reader) =>
  Object.keys(secrets).filter((name) => secrets[name].readers.includes(reader));
