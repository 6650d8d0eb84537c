import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAtDesk } from '../../hooks/useTheme';
import type { Actions } from '../../types/ui';
import { Button } from './Button';
import { Inline } from './Stack';

/** A card's actions. On a phone they share its width. */
export function ButtonRow({ actions }: { actions: Actions }): ReactElement | null {
  const atDesk = useAtDesk();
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
              style={!atDesk && styles.button}
            />
          ),
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
