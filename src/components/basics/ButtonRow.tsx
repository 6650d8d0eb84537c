import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Actions } from '../../types/ui';
import { Button } from './Button';
import { Inline } from './Stack';

/** A card's actions, which share its width. */
export function ButtonRow({ actions }: { actions: Actions }): ReactElement | null {
  if (!actions.some(Boolean)) return null;
  return (
    <Inline wrap>
      {actions.map(
        (action) =>
          action && (
            <Button
              key={action.label}
              {...action}
              kind={action.destructive ? 'danger' : 'soft'}
              compact
              style={styles.button}
            />
          ),
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
