import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP } from '../../constants/theme';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof GAP;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

export function Stack({ gap = 'md', fill, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[gaps[gap], fill && styles.fill, style]} />;
}

export function Inline({ wrap, gap = 'sm', style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return <Stack {...rest} gap={gap} style={[styles.inline, wrap && styles.wrap, style]} />;
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(GAP).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
