import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/theme';
import type { Action, IconName, Tint } from '../../types/ui';
import { AppText, Button, IconTile, Stack } from '../basics';

export interface BlankProps {
  icon: IconName;
  tint?: Tint;
  title: string;
  detail?: string;
  action?: Action | false;
}

/** Stands where content would be, and says why it is not there and what to do next. */
export function Blank({ icon, tint = 'teal', title, detail, action }: BlankProps): ReactElement {
  return (
    <Stack role={tint === 'red' ? 'alert' : undefined} style={styles.blank}>
      <IconTile icon={icon} tint={tint} />
      <Stack gap="xs" style={styles.words}>
        <AppText type="strong" style={styles.centred}>
          {title}
        </AppText>
        {!!detail && (
          <AppText type="small" tone="quiet" style={styles.centred}>
            {detail}
          </AppText>
        )}
      </Stack>
      {action && <Button {...action} kind="soft" compact />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', paddingVertical: GAP.xxxl, paddingHorizontal: GAP.gutter },
  words: { width: '100%', maxWidth: 360 },
  centred: { textAlign: 'center' },
});
