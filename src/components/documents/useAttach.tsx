import type { ReactElement } from 'react';
import { useQueueUploads } from '../../hooks/data/uploads';
import { useAppForm } from '../../hooks/useAppForm';
import { useOnline } from '../../hooks/useOnline';
import { useShowForm } from '../../hooks/useSheet';
import type { Attachment, Destination } from '../../types/ui';
import { FormSheet } from '../forms';
import { usePickAttachments, withAttachments } from './attachments';
import { AttachmentsField } from './AttachmentsField';

const schema = withAttachments.refine(({ attachments }) => attachments.length > 0, {
  path: ['attachments'],
  error: 'Attach a file.',
});

/** Picks files unless they are given, asks for their titles, and queues them. It needs no connection. */
export function useAttach(destination: Destination): (given?: Attachment[]) => Promise<void> {
  const pick = usePickAttachments();
  const showForm = useShowForm();

  return async (given) => {
    const attachments = given ?? (await pick(!!destination.place.caseId));
    if (attachments.length > 0) showForm((close) => <UploadSheet {...{ destination, attachments, close }} />);
  };
}

function UploadSheet({
  destination,
  attachments,
  close,
}: {
  destination: Destination;
  attachments: Attachment[];
  close(): void;
}): ReactElement {
  const queue = useQueueUploads();
  const form = useAppForm({
    name: 'upload',
    schema,
    initial: { attachments },
    save: (input) => queue(input.attachments, destination),
    onSaved: close,
  });

  return (
    <FormSheet
      title="Add document"
      detail={destination.placeName}
      // A photo that was just taken exists nowhere else.
      form={{ ...form, changed: form.values.attachments.length > 0 }}
      submitLabel={useOnline() ? 'Upload' : 'Upload when online'}
      worksOffline
    >
      <AttachmentsField
        {...form.field('attachments')}
        label={form.values.attachments.length > 1 ? 'Titles' : 'Title'}
        single={!destination.place.caseId}
        worksOffline
      />
    </FormSheet>
  );
}
