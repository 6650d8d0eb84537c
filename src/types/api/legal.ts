import type {
  AuditEntry,
  Case,
  CaseChanges,
  CaseCounts,
  CaseFilter,
  CaseInput,
  CaseQuery,
  CaseStatus,
  HandoverInput,
  KeyDate,
  KeyDateDetails,
  Lawyer,
  LawyerQuery,
  Message,
  MessageInput,
  Page,
  PageQuery,
  Procedure,
  ProcedureChanges,
  ProcedureInput,
} from '@docketwell/domain';

export interface LegalApi {
  cases: {
    list(query: CaseQuery): Promise<Page<Case>>;
    counts(filter: CaseFilter): Promise<CaseCounts>;
    get(id: string): Promise<Case>;
    history(id: string, query: PageQuery): Promise<Page<AuditEntry>>;
    /** Those of the ids that the caller may still see. */
    granted(caseIds: string[]): Promise<{ caseIds: string[] }>;
    lawyers(query: LawyerQuery): Promise<Page<Lawyer>>;
    create(input: CaseInput, idempotencyKey: string): Promise<Case>;
    update(id: string, changes: CaseChanges): Promise<Case>;
    move(id: string, status: CaseStatus): Promise<Case>;
    markSeen(id: string): Promise<Case>;
    handOver(input: HandoverInput): Promise<{ moved: number }>;
  };
  procedures: {
    list(caseId: string, query: PageQuery): Promise<Page<Procedure>>;
    get(id: string): Promise<Procedure>;
    create(caseId: string, input: ProcedureInput, idempotencyKey: string): Promise<Procedure>;
    update(id: string, changes: ProcedureChanges): Promise<Procedure>;
    remove(id: string): Promise<Procedure>;
  };
  keyDates: {
    list(caseId: string, query: PageQuery): Promise<Page<KeyDate>>;
    get(id: string): Promise<KeyDate>;
    describe(id: string, details: KeyDateDetails): Promise<KeyDate>;
    markDone(id: string): Promise<KeyDate>;
    reopen(id: string): Promise<KeyDate>;
  };
  messages: {
    /** The first page holds the latest messages. Each page is oldest first. */
    list(caseId: string, query: PageQuery): Promise<Page<Message>>;
    send(caseId: string, input: MessageInput, idempotencyKey: string): Promise<Message>;
    markRead(caseId: string, position: number): Promise<void>;
  };
}
