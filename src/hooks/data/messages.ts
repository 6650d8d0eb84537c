import type { Message } from '@docketwell/domain';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp, useWorkspace } from '../../stores/context';
import type { MessageDraft } from '../../stores/drafts';
import type { Api } from '../../types/api';
import { caseSources } from './caseSources';
import { useList, type ListRead } from './reads';
import { useWrites } from './writes';

/** Oldest first. Loading more adds older ones. */
export function useMessages(caseId: string): ListRead<Message> {
  const list = useList(caseSources(useApp().api, caseId).messages);
  return { ...list, data: useMemo(() => list.data?.slice().sort((a, b) => a.position - b.position), [list.data]) };
}

export function useMessageWrites(): Omit<Api['messages'], 'list'> {
  return useWrites('legal', useApp().api.messages, 'send', 'markRead');
}

interface Composing {
  draft: MessageDraft;
  change(changes: Partial<MessageDraft>): void;
  send(): Promise<void>;
}

const BLANK: MessageDraft = { body: '', document: null, idempotencyKey: '' };

export function useMessageDraft(caseId: string): Composing {
  const { drafts } = useWorkspace();
  const writes = useMessageWrites();
  const draft = useStore(drafts, ({ byCase }) => byCase[caseId]) ?? BLANK;
  const store = (next: MessageDraft | undefined): void =>
    void drafts.setState(({ byCase }) => ({ byCase: { ...byCase, [caseId]: next } }));

  return {
    draft,
    change: (changes) => store({ ...draft, ...changes, idempotencyKey: randomUUID() }),
    async send() {
      await writes.send(caseId, { body: draft.body, documentId: draft.document?.id ?? null }, draft.idempotencyKey);
      // Whatever was typed while the message was on its way starts the next one.
      const typed = drafts.getState().byCase[caseId]?.body ?? '';
      const body = typed.startsWith(draft.body) ? typed.slice(draft.body.length) : typed;
      store(body ? { body, document: null, idempotencyKey: randomUUID() } : undefined);
    },
  };
}
