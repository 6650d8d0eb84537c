import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { FormStatus } from '../../hooks/useAppForm';
import { SheetContext } from '../../hooks/useSheet';
import { useApp, useProvided } from '../../stores/context';
import { Screen, ScrollBody, type HeaderProps } from '../layout';
import { Sheet, useConfirm } from '../sheets';
import { SubmitBar, type SubmitProps } from './SubmitBar';

function useDiscardQuestion({ changed, isSaved }: FormStatus): () => Promise<boolean> {
  const { tabs } = useApp().device;
  const confirm = useConfirm();
  const asking = useRef(false);
  useEffect(() => (changed ? tabs?.askBeforeClosing() : undefined), [changed, tabs]);

  return async () => {
    if (isSaved()) return true;
    // A browser's Back button still works while the question is open.
    if (asking.current) return false;
    asking.current = true;
    const discards = await confirm({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirm: 'Discard',
      decline: 'Keep editing',
      destructive: true,
    });
    asking.current = false;
    return discards;
  };
}

export function FormScreen({
  form,
  submitLabel,
  blocker,
  children,
  ...header
}: HeaderProps & SubmitProps & { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const mayLeave = useDiscardQuestion(form);
  usePreventRemove(
    form.changed,
    ({ data }) => void mayLeave().then((allowed) => allowed && navigation.dispatch(data.action)),
  );

  return (
    <Screen {...header} footer={<SubmitBar form={form} submitLabel={submitLabel} blocker={blocker} />}>
      <ScrollBody gap="gutter">{children}</ScrollBody>
    </Screen>
  );
}

export function FormSheet({
  title,
  detail,
  children,
  ...submit
}: SubmitProps & { title: string; detail?: string; children: ReactNode }): ReactElement {
  const { guard } = useProvided(SheetContext);
  const mayLeave = useDiscardQuestion(submit.form);
  useEffect(() => (submit.form.changed ? guard(mayLeave) : undefined));

  return (
    <Sheet title={title} detail={detail} footer={<SubmitBar {...submit} />}>
      {children}
    </Sheet>
  );
}
