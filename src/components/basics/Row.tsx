import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FILL, TOUCH_SIZE } from '../../constants/layout';
import { GAP } from '../../constants/theme';
import type { IconName } from '../../types/ui';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  leading?: ReactNode;
  title: string;
  detail?: string;
  /** Cuts a long detail short, where a press leads to all of it. */
  brief?: boolean;
  /** More lines under the detail. */
  children?: ReactNode;
  /** Inside the pressed area, in place of the chevron. */
  trailing?: ReactNode;
  /** Beside the pressed area. */
  control?: ReactNode;
  onPress?(): unknown;
}

export function Row({ leading, title, detail, brief, children, trailing, control, onPress }: Props): ReactElement {
  const content = (
    <>
      {leading}
      <View style={FILL}>
        <AppText type="strong" numberOfLines={onPress && 3}>
          {title}
        </AppText>
        {!!detail && (
          <AppText type="small" tone="quiet" numberOfLines={brief ? 3 : undefined}>
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {trailing ?? (onPress && !control && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  return (
    <Inline gap="xs">
      {onPress ? (
        <Touchable onPress={onPress} style={[styles.main, styles.reach]}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {control}
    </Inline>
  );
}

export function RowCard({ selected, ...row }: Props & { selected?: boolean }): ReactElement {
  return (
    <Card selected={selected} style={styles.card}>
      <Row {...row} />
    </Card>
  );
}

/** A small icon and a quiet word, as in a card's footer. */
export function Meta({ icon, text, shrinks }: { icon: IconName; text: string; shrinks?: boolean }): ReactElement {
  return (
    <Inline gap="xs" style={shrinks && styles.shrinks}>
      <Icon name={icon} size={14} />
      <AppText type="caption" tone="quiet" numberOfLines={1} style={styles.shrinks}>
        {text}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: GAP.md },
  // Reaches into the card's padding, so that the whole card answers a press.
  reach: { marginVertical: -GAP.md, paddingVertical: GAP.md },
  card: { paddingVertical: GAP.md },
  shrinks: { flexShrink: 1 },
});
