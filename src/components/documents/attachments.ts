import { DOCUMENT_MIME_TYPES, documentSizeProblem, documentTitleField, titleFromFileName } from '@docketwell/domain';
import { z } from 'zod';
import { useApp } from '../../stores/context';
import type { FileSource } from '../../types/device';
import type { Action, Attachment } from '../../types/ui';
import { useMenu } from '../sheets';

export function attachmentFault({ file, title }: Attachment): string | undefined {
  return documentSizeProblem(file.sizeBytes)?.message ?? documentTitleField.safeParse(title).error?.issues[0]?.message;
}

/** What `AttachmentsField` adds to a form's schema. */
export const withAttachments = z.object({
  attachments: z
    .custom<Attachment[]>()
    .refine((all) => !all.some(attachmentFault), 'Correct or remove the marked file.'),
});

const SOURCES: Record<FileSource, Omit<Action, 'onPress'>> = {
  files: { label: 'Choose a file', icon: 'folder-open-outline' },
  photos: { label: 'Choose a photo', icon: 'images-outline' },
  camera: { label: 'Take a photo', icon: 'camera-outline' },
};

export function toAttachment(file: Attachment['file']): Attachment {
  return { file, title: titleFromFileName(file.name) };
}

/** Asks where from, on a device that has more than one source. Empty when the user cancels. */
export function usePickAttachments(): (multiple: boolean) => Promise<Attachment[]> {
  const { files } = useApp().device;
  const showMenu = useMenu();

  return async (multiple) => {
    const picked: Attachment[] = [];
    const actions = files.sources.map((source) => ({
      ...SOURCES[source],
      onPress: async () =>
        picked.push(...(await files.pick(source, { mimeTypes: DOCUMENT_MIME_TYPES, multiple })).map(toAttachment)),
    }));
    await (actions.length > 1 ? showMenu('Attach', actions) : actions[0]?.onPress());
    return picked;
  };
}
