import { benefitInput, benefitQuery, summaryQuery, yearField } from '@docketwell/domain';
import { z } from 'zod';
import { route, type Route } from '../../http/route';
import { listBenefits, listEmployeesWithoutBenefit, readMedicalSummary } from './presenter';
import { copyBenefitsInto, fillBenefits, planBenefitCopy, setBenefit } from './service';

const inYear = z.object({ year: yearField });

export const benefitRoutes: Route[] = [
  route('GET /medical/summary', ['employee'], (call, { query }) => readMedicalSummary(call, query(summaryQuery).year)),
  route('GET /benefits', ['admin', 'employee'], (call, { query }) => listBenefits(call, query(benefitQuery))),
  route('GET /benefits/missing', ['admin'], (call, { query }) =>
    listEmployeesWithoutBenefit(call, query(benefitQuery)),
  ),
  route('PUT /users/:id/benefits/:year', ['admin'], (call, { id, params, body }) =>
    setBenefit(call, id(), params(inYear).year, body(benefitInput)),
  ),
  route('POST /benefits/:year/fill', ['admin'], (call, { params, body }) =>
    fillBenefits(call, params(inYear).year, body(benefitInput)),
  ),
  route('GET /benefits/:year/copy', ['admin'], (call, { params }) => planBenefitCopy(call, params(inYear).year)),
  route('POST /benefits/:year/copy', ['admin'], (call, { params }) => copyBenefitsInto(call, params(inYear).year)),
];
