import { procedure } from '../../../../dev/testing/legalTeam';
import { CASE_TEAM, LEGAL_ROLES, OFFICERS, SIGNED_IN } from './policies';
import { about, aboutNew, row } from './row';

const theCase = (rest?) => about('legalCase', rest);
const ofTheLawyer = ({ lawyer }) => ({ query: { lawyerId: lawyer.id } });
const newCase = (company) => company.newCase();
const newProcedure = (company) => company.newProcedure(company.legalCase.id);

const editOf = (make) => async (company) => {
  const { id, version } = await make(company);
  return { params: { id }, body: { version, description: 'Privileged edit' } };
};

export const LEGAL_ROWS = [
  row('GET /cases', LEGAL_ROLES),
  row('GET /cases, of a lawyer', LEGAL_ROLES, ofTheLawyer),
  row('GET /cases, mine', LEGAL_ROLES, () => ({ query: { mine: true } })),
  row('GET /cases/counts', LEGAL_ROLES, ofTheLawyer),
  row('GET /search', LEGAL_ROLES, () => ({ query: { q: 'privileged' } })),
  row('GET /lawyers', OFFICERS),
  row('GET /overview', OFFICERS),
  row('POST /cases', OFFICERS, () => ({ body: { title: 'Privileged claim' } })),
  row('POST /cases/granted', SIGNED_IN, ({ legalCase }) => ({ body: { caseIds: [legalCase.id] } })),
  row('POST /handovers', OFFICERS, async (company) => {
    const leaver = await company.server.person(['lawyer']);
    await company.newCase(leaver);
    return { body: { fromLawyerId: leaver.id, toLawyerId: company.lawyer.id } };
  }),

  row('GET /cases/:id', CASE_TEAM, theCase()),
  row('PATCH /cases/:id', OFFICERS, editOf(newCase)),
  row('POST /cases/:id/status', OFFICERS, aboutNew(newCase, { body: { status: 'Closed' } })),
  row('POST /cases/:id/seen', CASE_TEAM, theCase()),
  row('GET /cases/:id/history', CASE_TEAM, theCase()),
  row('GET /cases/:id/file', CASE_TEAM, theCase()),
  row('GET /cases/:id/documents', CASE_TEAM, theCase()),

  row('GET /cases/:id/procedures', CASE_TEAM, theCase()),
  row('POST /cases/:id/procedures', CASE_TEAM, theCase({ body: procedure({ nextActionDate: '2027-04-01' }) })),
  row('GET /procedures/:id', CASE_TEAM, about('procedure')),
  row('PATCH /procedures/:id', OFFICERS, editOf(newProcedure)),
  row('DELETE /procedures/:id', OFFICERS, aboutNew(newProcedure)),

  row('GET /cases/:id/key-dates', CASE_TEAM, theCase()),
  row('GET /key-dates/:id', CASE_TEAM, about('keyDate')),
  row('GET /key-dates/:id/calendar', CASE_TEAM, about('keyDate')),
  row('PUT /key-dates/:id/details', CASE_TEAM, about('keyDate', { body: { label: 'Privileged label' } })),
  row('POST /key-dates/:id/done', CASE_TEAM, about('keyDate')),
  row('POST /key-dates/:id/reopen', CASE_TEAM, about('keyDate')),

  row('GET /cases/:id/messages', CASE_TEAM, theCase()),
  row('POST /cases/:id/messages', CASE_TEAM, theCase({ body: { body: 'Privileged note' } })),
  row('POST /cases/:id/messages/read', CASE_TEAM, theCase()),
];
