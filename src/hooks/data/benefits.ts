import type { Benefit, BenefitCopyPlan, BenefitQuery, ManagedUser, MedicalSummary } from '@docketwell/domain';
import { useApp } from '../../stores/context';
import type { Api } from '../../types/api';
import { useList, useRead, type ListRead, type Read } from './reads';
import { useWrites } from './writes';

export function useMedicalSummary(year: number): Read<MedicalSummary> {
  const { benefits } = useApp().api;
  return useRead({ key: ['medical', 'summary', year], read: () => benefits.summary(year) });
}

export function useBenefits(query: BenefitQuery): ListRead<Benefit> {
  const { benefits } = useApp().api;
  return useList({
    key: ['medical', 'benefits', query],
    read: (page) => benefits.list({ ...query, ...page }),
    filtered: true,
  });
}

export function useEmployeesWithoutBenefit(query: BenefitQuery): ListRead<ManagedUser> {
  const { benefits } = useApp().api;
  return useList({
    key: ['medical', 'missing', query],
    read: (page) => benefits.missing({ ...query, ...page }),
    filtered: true,
  });
}

export function useBenefitCopyPlan(intoYear: number): Read<BenefitCopyPlan> {
  const { benefits } = useApp().api;
  return useRead({ key: ['medical', 'copy-plan', intoYear], read: () => benefits.planCopy(intoYear) });
}

export function useBenefitWrites(): Pick<Api['benefits'], 'set' | 'fill' | 'copy'> {
  return useWrites('medical', useApp().api.benefits, 'set', 'fill', 'copy');
}
