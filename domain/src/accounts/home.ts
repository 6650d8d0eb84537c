export interface DepartmentCounts {
  needsLawyer: number;
  overdue: number;
  unreadMessages: number;
}

export interface LawyerCounts {
  newCases: number;
  overdue: number;
  unreadMessages: number;
}

export interface MedicalCounts {
  pendingRequests: number;
  upcomingAppointments: number;
}

export interface AdminCounts {
  outcomesDue: number;
  withoutBenefit: number;
  withoutManager: number;
  strandedRequests: number;
}

/** What waits behind each tile. A tile that the caller's roles do not give is null. */
export interface HomeCounts {
  legalDept: DepartmentCounts | null;
  lawyer: LawyerCounts | null;
  medical: MedicalCounts | null;
  approvals: { pending: number } | null;
  admin: AdminCounts | null;
  inbox: { unread: number };
}
