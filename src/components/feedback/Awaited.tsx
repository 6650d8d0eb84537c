import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import type { Read } from '../../hooks/data/reads';
import { useSlow } from '../../hooks/useSettled';
import { usePalette } from '../../hooks/useTheme';
import { isDenied, OFFLINE } from '../../utils/problems';
import { Blank } from './Blank';

export function Spinner(): ReactElement {
  const { primary } = usePalette();
  return (
    <View style={styles.spinner}>
      {useSlow(true) && (
        <View accessible role="progressbar" aria-label="Loading">
          <ActivityIndicator aria-hidden color={primary} />
        </View>
      )}
    </View>
  );
}

/** What shows for a read that has no data: never something that looks like an empty list. */
export function Unread({ read: { problem, refetch } }: { read: Read<unknown> }): ReactElement {
  if (!problem) return <Spinner />;
  if (isDenied(problem)) return <Blank icon="lock-closed" tint="grey" title="Not available" detail={problem.message} />;

  const retry = { label: 'Retry', onPress: refetch };
  return problem.code === OFFLINE.code ? (
    <Blank
      icon="cloud-offline"
      tint="amber"
      title="Not saved on this device"
      detail="You’re offline. This needs a connection the first time."
      action={retry}
    />
  ) : (
    <Blank icon="alert-circle" tint="red" title="This could not be loaded" detail={problem.message} action={retry} />
  );
}

export function Awaited<Data>({ read, children }: { read: Read<Data>; children(data: Data): ReactNode }): ReactNode {
  return read.data === undefined ? <Unread read={read} /> : children(read.data);
}

const styles = StyleSheet.create({ spinner: { height: 2 * GAP.xxxl, justifyContent: 'center' } });
