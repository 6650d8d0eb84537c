import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FILL } from '../../constants/layout';
import { AppText } from './AppText';
import { RuledCard } from './Card';
import { Inline } from './Stack';

/** Ruled label and value rows. A fact without a value is left out. */
export function Facts({ facts }: { facts: Record<string, string | null | undefined | false> }): ReactElement {
  return (
    <RuledCard>
      {Object.entries(facts).map(([label, value]) =>
        value ? (
          <Inline key={label} gap="lg" style={styles.fact}>
            <AppText type="small" tone="quiet" style={styles.label}>
              {label}
            </AppText>
            <AppText type="label" selectable style={styles.value}>
              {value}
            </AppText>
          </Inline>
        ) : null,
      )}
    </RuledCard>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  label: { maxWidth: '50%' },
  value: { ...FILL, textAlign: 'right' },
});
