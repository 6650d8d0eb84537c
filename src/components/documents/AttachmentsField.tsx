import type { ReactElement } from 'react';
import type { Attachment } from '../../types/ui';
import { dotted, sizeText } from '../../utils/text';
import { AppText, BareInput, Button, IconButton, InputFrame, Stack } from '../basics';
import { Field, useField, type FieldProps } from '../forms';
import { attachmentFault, usePickAttachments } from './attachments';

export function AttachmentsField({ single, ...props }: FieldProps & { single?: boolean }): ReactElement {
  const { value: attachments, onChange, register, error, disabled } = useField<Attachment[]>(props);
  const pick = usePickAttachments();

  function remove(attachment: Attachment): void {
    onChange(attachments.filter((other) => other !== attachment));
    attachment.file.release();
  }

  return (
    <Field hint="PDF, image or Word, up to 25 MB." {...props} register={register} error={error}>
      {attachments.map((attachment, index) => {
        const { file, title } = attachment;
        const fault = attachmentFault(attachment);
        return (
          <Stack key={index} gap="xs">
            <InputFrame invalid={!!fault} endsInButton>
              <BareInput
                aria-label={`Title of ${file.name}`}
                placeholder="Title"
                value={title}
                readOnly={disabled}
                onChangeText={(typed) =>
                  onChange(attachments.map((other) => (other === attachment ? { file, title: typed } : other)))
                }
                onSubmitEditing={props.onSubmit}
              />
              <IconButton
                label={`Remove ${file.name}`}
                icon="trash-outline"
                ground="none"
                disabled={disabled}
                onPress={() => remove(attachment)}
              />
            </InputFrame>
            <AppText type="caption" tone="quiet" numberOfLines={2}>
              {dotted(file.name, file.sizeBytes && sizeText(file.sizeBytes))}
            </AppText>
            {!!fault && (
              <AppText role="alert" type="small" tone="danger">
                {fault}
              </AppText>
            )}
          </Stack>
        );
      })}
      {!(single && attachments.length > 0) && (
        <Button
          label={attachments.length > 0 ? 'Attach another' : 'Attach a file'}
          icon="attach"
          kind="soft"
          compact
          disabled={disabled}
          onPress={async () => onChange([...attachments, ...(await pick(!single))])}
        />
      )}
    </Field>
  );
}
