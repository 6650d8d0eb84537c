import { useShowSheet } from '../../hooks/useSheet';
import { AppText, Button, Stack } from '../basics';
import { Sheet } from './Sheet';

interface Question {
  title: string;
  message: string;
  /** The words on the button that goes ahead. */
  confirm: string;
  decline?: string;
  destructive?: boolean;
}

export function useConfirm(): (question: Question) => Promise<boolean> {
  const showSheet = useShowSheet();
  return async ({ title, message, confirm, decline = 'Not now', destructive }) => {
    const answer = await showSheet<boolean>((close) => (
      <Sheet title={title}>
        <AppText>{message}</AppText>
        <Stack gap="sm">
          <Button label={confirm} destructive={destructive} onPress={() => close(true)} />
          <Button label={decline} kind="plain" onPress={() => close(false)} />
        </Stack>
      </Sheet>
    ));
    return answer ?? false;
  };
}
