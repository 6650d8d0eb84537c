import type {
  AuditEntry,
  AuditQuery,
  HomeCounts,
  ManagedUser,
  Me,
  Page,
  UserChanges,
  UserInput,
  UserQuery,
} from '@docketwell/domain';

export interface AccountsApi {
  me: {
    get(): Promise<Me>;
    homeCounts(): Promise<HomeCounts>;
  };
  users: {
    list(query: UserQuery): Promise<Page<ManagedUser>>;
    get(id: string): Promise<ManagedUser>;
    invite(input: UserInput, idempotencyKey: string): Promise<ManagedUser>;
    update(id: string, changes: UserChanges): Promise<ManagedUser>;
    unlock(id: string): Promise<ManagedUser>;
    resendInvitation(id: string): Promise<void>;
  };
  audit: {
    list(query: AuditQuery): Promise<Page<AuditEntry>>;
  };
}
