import { codeRequest } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { AppText, Stack } from '../../components/basics';
import { SubmitBar, TextField } from '../../components/forms';
import { useAppForm } from '../../hooks/useAppForm';
import { useApp } from '../../stores/context';
import { problemOf } from '../../utils/problems';

export function EmailStep({ email, onSent }: { email: string; onSent(email: string): void }): ReactElement {
  const { auth } = useApp().api;
  const form = useAppForm({
    name: 'email',
    schema: codeRequest,
    initial: { email },
    async save(request) {
      await auth.requestCode(request).catch((error: unknown) => {
        // That code is still good, so the next step is the same.
        if (problemOf(error).code !== 'code_just_sent') throw error;
      });
      return request.email;
    },
    onSaved: onSent,
  });

  return (
    <>
      <Stack gap="sm">
        <AppText role="heading" aria-level={2} type="title">
          Sign in
        </AppText>
        <AppText>We’ll e-mail you a one-time code.</AppText>
      </Stack>
      <TextField
        {...form.field('email')}
        label="Work e-mail"
        placeholder="name@company.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <SubmitBar form={form} submitLabel="Send code" />
    </>
  );
}
