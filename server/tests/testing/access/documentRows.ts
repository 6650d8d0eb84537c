import { pngFile } from '../../../../dev/testing/files';
import { SIGNED_IN } from './policies';
import { about, aboutNew, row } from './row';

function rowsOf(kind, { readers, writers, newPlace }) {
  const upload = async (company) => ({
    body: { title: 'Scan', fileName: 'scan.png', ...(await newPlace(company)) },
    file: pngFile(),
  });

  async function newDocument(company) {
    const { body, file } = await upload(company);
    return company[writers.allowed.at(-1)].upload('/documents', body, file);
  }

  return [
    row(`POST /documents, ${kind}`, writers, upload),
    row(`GET /documents/:id, ${kind}`, readers, about(kind)),
    row(`GET /documents/:id/content, ${kind}`, readers, about(kind)),
    row(`GET /documents/:id/openings, ${kind}`, readers, about(kind)),
    row(`DELETE /documents/:id, ${kind}`, writers, aboutNew(newDocument)),
  ];
}

export const DOCUMENT_ROWS = [
  ...rowsOf('exhibit', {
    readers: SIGNED_IN.only('officer', 'lawyer'),
    writers: SIGNED_IN.only('officer', 'lawyer'),
    newPlace: ({ legalCase }) => ({ caseId: legalCase.id }),
  }),
  row('POST /documents, for a procedure', SIGNED_IN.only('officer', 'lawyer'), ({ procedure }) => ({
    body: { title: 'Scan', procedureId: procedure.id },
    file: pngFile(),
  })),
  ...rowsOf('report', {
    readers: SIGNED_IN.only('employee', 'admin'),
    writers: SIGNED_IN.barring('employee').only('admin'),
    newPlace: async ({ employee, newAppointment }) => ({
      ownerUserId: employee.id,
      appointmentId: (await newAppointment()).id,
    }),
  }),
  ...rowsOf('certificate', {
    readers: SIGNED_IN.only('employee', 'manager'),
    writers: SIGNED_IN.barring('manager').only('employee'),
    newPlace: async ({ employee, newLeave }) => ({ ownerUserId: employee.id, leaveRequestId: (await newLeave()).id }),
  }),
];
