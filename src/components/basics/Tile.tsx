import { formatDate, type CalendarDate } from '@docketwell/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../constants/layout';
import { CORNER, GAP } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import type { Look, Tint } from '../../types/ui';
import { initials } from '../../utils/text';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The tinted square that leads a row or a card. */
function Tile({ tint, children }: { tint: Tint; children(ink: string): ReactNode }): ReactElement {
  const { ink, wash } = usePalette().tints[tint];
  return <View style={[styles.tile, { backgroundColor: wash }]}>{children(ink)}</View>;
}

export function IconTile({ icon, tint }: Look): ReactElement {
  return <Tile tint={tint}>{(ink) => <Icon name={icon} size={22} color={ink} />}</Tile>;
}

export function DateTile({ date, tint }: { date: CalendarDate; tint: Tint }): ReactElement {
  return (
    <Tile tint={tint}>
      {(ink) => (
        <>
          <AppText type="strong" color={ink}>
            {formatDate(date, 'd')}
          </AppText>
          <AppText type="tag" color={ink} style={styles.month}>
            {formatDate(date, 'MMM')}
          </AppText>
        </>
      )}
    </Tile>
  );
}

export function InitialsTile({ name, tint = 'teal' }: { name: string; tint?: Tint }): ReactElement {
  return (
    <Tile tint={tint}>
      {(ink) => (
        <AppText aria-hidden type="strong" color={ink}>
          {initials(name)}
        </AppText>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    padding: GAP.xs,
    borderRadius: CORNER.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  month: { marginTop: -3 },
});
