import {
  benefitChangeProblem,
  benefitInput,
  changeOf,
  enforce,
  hasRole,
  insuranceBalance,
  parseInput,
  yearOf,
  type Benefit,
  type BenefitInput,
  type BenefitQuery,
  type ManagedUser,
  type MedicalSummary,
} from '@docketwell/domain';
import type { Api } from '../../../src/types/api';
import { listUsers } from '../accounts/users';
import { audit } from '../audit';
import type { Call, Routes } from '../call';
import { pageOf, where } from '../lists';
import { approverOf, own, userOf } from '../scopes';
import { insert, type BenefitRow } from '../tables';
import { listAppointments } from './appointments';
import { benefitOf, drawnBy, sickDaysOf } from './balances';

const employees = (call: Call, q?: string): ManagedUser[] => listUsers(call, { q, role: 'employee', active: true });

export function employeesWithoutBenefit(call: Call, { year = yearOf(call.today), q }: BenefitQuery): ManagedUser[] {
  return employees(call, q).filter(({ id }) => !benefitOf(call, id, year));
}

function listBenefits(call: Call, { year = yearOf(call.today), q, userId }: BenefitQuery): Benefit[] {
  const visible = hasRole(call.caller, 'admin') ? call.benefits : own(call, call.benefits);
  return where(listUsers(call, { q }), { id: userId }).flatMap(({ id, fullName }) =>
    where(visible, { userId: id, year }).map((row) => ({ ...row, userName: fullName })),
  );
}

function readSummary(call: Call, year: number): MedicalSummary {
  const { id } = call.caller;
  const benefit = benefitOf(call, id, year);
  return {
    year,
    insurance: benefit ? insuranceBalance(benefit, drawnBy(call, id, year).used) : null,
    sickDays: sickDaysOf(call, id, year),
    nextAppointment: listAppointments(call, own(call, call.appointments), { view: 'upcoming' })[0] ?? null,
    approverName: approverOf(call, id)?.fullName ?? null,
  };
}

function setBenefit(call: Call, userId: string, year: number, input: BenefitInput): Benefit {
  const fields = parseInput(benefitInput, input);
  const userName = userOf(call, userId).fullName;
  const held = benefitOf(call, userId, year);
  if (held) enforce(benefitChangeProblem({ ...held, ...drawnBy(call, userId, year) }, fields));

  const change = held ? changeOf(held, fields) : { after: { year, ...fields } };
  const row = held ? Object.assign(held, fields) : insert(call.benefits, { ...fields, userId, year });
  const action = held ? 'update' : 'create';
  if (change) audit(call, { entity: 'benefit', entityId: row.id, subjectId: userId, action, ...change });
  return { ...row, userName };
}

function toCopyInto(call: Call, year: number): BenefitRow[] {
  return employeesWithoutBenefit(call, { year }).flatMap(({ id }) => benefitOf(call, id, year - 1) ?? []);
}

export const benefitCalls = ({ read, write }: Routes): Api['benefits'] => ({
  summary: read(['employee'], readSummary),
  list: read(['admin', 'employee'], (call, query) => pageOf(listBenefits(call, query), query)),
  missing: read(['admin'], (call, query) => pageOf(employeesWithoutBenefit(call, query), query)),
  planCopy: read(['admin'], (call, year) => {
    const [without, copied] = [employeesWithoutBenefit(call, { year }).length, toCopyInto(call, year).length];
    return { copied, alreadySet: employees(call).length - without, nothingToCopy: without - copied };
  }),
  set: write(['admin'], setBenefit),
  fill: write(['admin'], (call, year, input) => ({
    created: employeesWithoutBenefit(call, { year }).map(({ id }) => setBenefit(call, id, year, input)).length,
  })),
  copy: write(['admin'], (call, year) => ({
    created: toCopyInto(call, year).map((earlier) => setBenefit(call, earlier.userId, year, earlier)).length,
  })),
});
