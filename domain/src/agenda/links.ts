export const CASE_SECTIONS = ['summary', 'procedures', 'documents', 'messages'] as const;
export type CaseSection = (typeof CASE_SECTIONS)[number];

/** The screens that mail, notices and reminders lead to. Sent links live on, so these paths do not change. */
export const LINKS = {
  myCases: '/my-cases',
  agenda: '/agenda',
  account: '/account',
  approvals: '/approvals',
  leave: '/medical/leave',
  history: '/medical/history',
  case: (id: string, section: CaseSection = 'summary'): string => `/cases/${id}?section=${section}`,
  appointment: (id: string): string => `/medical/appointments/${id}`,
} as const;
