import { PDF } from '@docketwell/domain';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../stores/context';
import type { DeviceFile } from '../../types/device';
import { BareInput, Button, InputFrame } from '../basics';
import { Blank } from '../feedback';
import { Field } from '../forms';
import { ScrollBody } from '../layout';
import { ZoomableImage } from './ZoomableImage';

/** Draws a PDF or an image that is on the device. */
export function FileView({ file, title, page }: { file: DeviceFile; title: string; page?: number }): ReactElement {
  const { PdfView, files } = useApp().device;
  const [obstacle, setObstacle] = useState<'locked' | 'unreadable' | null>(null);
  const [password, setPassword] = useState<string>();
  const onUnreadable = (): void => setObstacle('unreadable');

  function unlock(typed: string): void {
    setPassword(typed);
    setObstacle(null);
  }

  if (obstacle === 'locked') return <PasswordPrompt wasWrong={password !== undefined} onSubmit={unlock} />;
  if (obstacle === 'unreadable') {
    const action = { label: files.handOverLabel, onPress: file.handOver };
    return (
      <Blank
        icon="alert-circle"
        tint="red"
        title="This file cannot be shown"
        detail="It may be damaged. Another app may still open it."
        action={action}
      />
    );
  }
  if (file.mimeType !== PDF) return <ZoomableImage uri={file.uri} label={title} onError={onUnreadable} />;
  return <PdfView {...{ file, page, password, onUnreadable }} onLocked={() => setObstacle('locked')} />;
}

function PasswordPrompt({ wasWrong, onSubmit }: { wasWrong: boolean; onSubmit(password: string): void }): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <ScrollBody>
      <Blank
        icon="lock-closed"
        title="This PDF is locked"
        detail="Its password is used on this device alone, and is not saved."
      />
      <Field label="Password" error={wasWrong ? 'That password is wrong.' : undefined}>
        <InputFrame invalid={wasWrong}>
          <BareInput
            aria-label="Password"
            secureTextEntry
            autoFocus
            autoCapitalize="none"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => onSubmit(typed)}
          />
        </InputFrame>
      </Field>
      <Button label="Open" onPress={() => onSubmit(typed)} />
    </ScrollBody>
  );
}
