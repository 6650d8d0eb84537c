import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useOnline } from '../../hooks/useOnline';
import type { SavedUpload } from '../../services/savedUploads';
import { useWorkspace } from '../../stores/context';
import { dotted, sizeText } from '../../utils/text';
import { ButtonRow, IconButton, IconTile, Pill, ProgressBar, Row, Stack } from '../basics';
import { Callout } from '../feedback';
import { useConfirm } from '../sheets';

export function UploadRow({ upload, showsPlace }: { upload: SavedUpload; showsPlace?: boolean }): ReactElement {
  const { sending, retry, discard, open } = useStore(useWorkspace().uploads);
  const [online, confirm] = [useOnline(), useConfirm()];
  const { id, title, file, placeName } = upload;
  const isSending = sending?.id === id;
  const problem = isSending ? undefined : upload.problem;

  async function askToDiscard(): Promise<void> {
    const message = `“${title}” has not been uploaded, and will be removed from this device.`;
    if (await confirm({ title: 'Discard this upload?', message, confirm: 'Discard', destructive: true }))
      await discard(id);
  }

  return (
    <Stack gap="sm">
      <Row
        leading={<IconTile icon={problem ? 'alert-circle' : 'cloud-upload'} tint={problem ? 'red' : 'amber'} />}
        title={title}
        detail={dotted(
          showsPlace && placeName,
          sizeText(file.sizeBytes),
          !online && !problem && 'Uploads when you’re online',
        )}
        trailing={!problem && <Pill label={isSending ? 'Uploading' : 'Queued'} tint="amber" />}
        control={
          !problem && <IconButton label={`Discard ${title}`} icon="close" ground="none" onPress={askToDiscard} />
        }
      />
      {isSending && <ProgressBar label={`Uploading ${title}`} done={sending.bytes} total={file.sizeBytes} />}
      {problem && (
        <>
          <Callout kind="error" message={problem.message} />
          <ButtonRow
            actions={[
              { label: 'Retry', onPress: () => retry(id) },
              { label: 'Save a copy', onPress: async () => (await open(upload)).handOver() },
              { label: 'Discard', destructive: true, onPress: askToDiscard },
            ]}
          />
        </>
      )}
    </Stack>
  );
}
