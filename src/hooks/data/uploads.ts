import type { DocumentPlace } from '@docketwell/domain';
import { useStore } from 'zustand';
import type { SavedUpload } from '../../services/savedUploads';
import { useWorkspace } from '../../stores/context';
import type { Attachment, Destination } from '../../types/ui';

/** What waits for one place, or for any. */
export function useUploads(wanted: DocumentPlace = {}): SavedUpload[] {
  const ids = Object.values(wanted);
  const items = useStore(useWorkspace().uploads, (queue) => queue.items);
  return items.filter(({ place }) => ids.every((id) => Object.values(place).includes(id)));
}

export function useQueueUploads(): (attachments: Attachment[], destination: Destination) => Promise<void> {
  const { add } = useWorkspace().uploads.getState();
  return (attachments, destination) => add(attachments.map((attachment) => ({ ...attachment, ...destination })));
}
