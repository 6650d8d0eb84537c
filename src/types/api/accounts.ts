import type {
  AuditEntry,
  AuditQuery,
  CodeAnswer,
  CodeRequest,
  HomeCounts,
  ManagedUser,
  Me,
  Page,
  UserChanges,
  UserInput,
  UserQuery,
} from '@docketwell/domain';

export interface SessionUser extends Me {
  /** What to add to this device's clock to get the server's. */
  clockSkewMs?: number;
}

export interface AccountsApi {
  auth: {
    /** The saved user, without waiting for the server where the device has one. */
    restore(): Promise<SessionUser | null>;
    requestCode(request: CodeRequest): Promise<void>;
    verify(answer: CodeAnswer): Promise<void>;
    refresh(): Promise<void>;
    /** Succeeds without a connection too. */
    signOut(): Promise<void>;
    /** Gives the user after each sign-in and refresh, and null when the server has ended the sign-in. */
    watch(listener: (user: SessionUser | null) => void): () => void;
  };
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
