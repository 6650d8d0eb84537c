import { CODE_LIFE_MINUTES, CODE_RESEND_SECONDS, codeAnswer, WRONG_CODE } from '@docketwell/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { AppText, Button, Stack } from '../../components/basics';
import { SubmitBar } from '../../components/forms';
import { useAppForm } from '../../hooks/useAppForm';
import { useToast } from '../../hooks/useToast';
import { useApp } from '../../stores/context';
import { problemOf } from '../../utils/problems';
import { CodeBoxes } from './CodeBoxes';

export function CodeStep({ email, onBack }: { email: string; onBack(): void }): ReactElement {
  const { auth } = useApp().api;
  const form = useAppForm({
    name: 'code',
    schema: codeAnswer,
    initial: { email, code: '' },
    save: (answer): Promise<void> =>
      auth.verify(answer).catch((error: unknown) => {
        if (problemOf(error).code === WRONG_CODE.code) form.clear();
        throw error;
      }),
  });

  return (
    <>
      <Stack gap="sm">
        <AppText role="heading" aria-level={2} type="title">
          Check your e-mail
        </AppText>
        <AppText>
          We sent a six-digit code to <AppText type="strong">{email}</AppText>. It works for {CODE_LIFE_MINUTES}{' '}
          minutes.
        </AppText>
      </Stack>
      <CodeBoxes {...form.field('code')} />
      <SubmitBar form={form} submitLabel="Sign in" />
      <Stack gap="xs">
        <Resend email={email} />
        <Button label="Use another e-mail" kind="plain" compact onPress={onBack} />
      </Stack>
    </>
  );
}

function Resend({ email }: { email: string }): ReactElement {
  const { auth } = useApp().api;
  const toast = useToast();
  const [sendings, setSendings] = useState(1);
  const [seconds, setSeconds] = useState(CODE_RESEND_SECONDS);

  // Counted on the clock, since timers rest while the user is in their mail app.
  useEffect(() => {
    const allowedAt = Date.now() + CODE_RESEND_SECONDS * 1000;
    const timer = setInterval(() => setSeconds(Math.max(0, Math.ceil((allowedAt - Date.now()) / 1000))), 250);
    return () => clearInterval(timer);
  }, [sendings]);

  async function resend(): Promise<void> {
    await auth.requestCode({ email });
    setSendings(sendings + 1);
    toast('A new code is on its way');
  }
  return (
    <Button
      label={seconds ? `Send a new code in ${seconds} s` : 'Send a new code'}
      kind="plain"
      compact
      disabled={seconds > 0}
      onPress={resend}
    />
  );
}
