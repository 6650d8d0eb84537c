import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FILL } from '../../constants/layout';
import { GAP } from '../../constants/theme';
import type { Action } from '../../types/ui';
import { AppText } from './AppText';
import { Button } from './Button';
import { Inline } from './Stack';

export function Heading({ title, action }: { title: string; action?: Action | false | null }): ReactElement {
  return (
    <Inline style={styles.heading}>
      <AppText role="heading" aria-level={2} type="heading" style={FILL}>
        {title}
      </AppText>
      {action && <Button {...action} kind="plain" compact style={styles.action} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: GAP.sm },
  action: { marginVertical: -10, marginRight: -14 },
});
