import type { AuditEntry, Document, Problem } from '@docketwell/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApp, useWorkspace } from '../../stores/context';
import type { Api } from '../../types/api';
import type { DeviceFile } from '../../types/device';
import { problemOf } from '../../utils/problems';
import { caseSources } from './caseSources';
import { useList, useRead, type ListRead, type Read } from './reads';
import { useWrites } from './writes';

export function useCaseDocuments(caseId: string): ListRead<Document> {
  return useList(caseSources(useApp().api, caseId).documents);
}

export function useDocument(id: string): Read<Document> {
  const { documents } = useApp().api;
  return useRead({ key: ['any', 'document', id], read: () => documents.get(id) });
}

export function useOpenings(id: string): ListRead<AuditEntry> {
  const { documents } = useApp().api;
  return useList({ key: ['medical', 'openings', id], read: (page) => documents.openings(id, page) });
}

export function useDocumentWrites(topic: 'legal' | 'medical'): Pick<Api['documents'], 'remove'> {
  return useWrites(topic, useApp().api.documents, 'remove');
}

/** The bytes stay out of the cache: they are on the device only while their viewer is open. */
export function useDocumentFile(document: Document): Read<DeviceFile> & { receivedBytes: number } {
  const { documents } = useApp().api;
  const { cache } = useWorkspace();
  const [attempt, setAttempt] = useState(0);
  const [receivedBytes, onProgress] = useState(0);
  const [outcome, setOutcome] = useState<{ data?: DeviceFile; problem?: Problem }>({});

  const download = useEffectEvent(async (signal: AbortSignal): Promise<DeviceFile | undefined> => {
    try {
      const data = await documents.download(document, { signal, onProgress });
      setOutcome({ data });
      if (document.ownerUserId) void cache.outdate({ topic: 'medical' });
      return data;
    } catch (error) {
      if (!signal.aborted) setOutcome({ problem: problemOf(error) });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    const downloading = Promise.resolve(controller.signal).then((signal) => download(signal));
    return () => {
      controller.abort();
      void downloading.then((file) => file?.release());
    };
  }, [document.id, attempt]);

  function refetch(): Promise<void> {
    setOutcome({});
    return Promise.resolve(setAttempt(attempt + 1));
  }
  return { data: outcome.data, problem: outcome.problem ?? null, receivedBytes, refetch };
}
