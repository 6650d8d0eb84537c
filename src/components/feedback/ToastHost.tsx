import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { MOTION_MS } from '../../constants/layout';
import { CORNER, GAP, LIFT } from '../../constants/theme';
import { useWhenScreenChanges } from '../../hooks/useWhenScreenChanges';
import { useApp } from '../../stores/context';
import { Callout } from './Callout';

export function ToastHost(): ReactElement {
  const { toasts, device } = useApp();
  const { toast } = useStore(toasts);
  const { bottom } = useSafeAreaInsets();

  // On a change and not on a mount, since the host moves whenever a sheet opens or closes.
  useEffect(
    () =>
      toasts.subscribe(({ toast: next }) => {
        if (!next || next.kind === 'working') return;
        device.vibrate?.(next.kind);
        // iOS has no live regions. An error is spoken as an alert.
        if (next.kind === 'success') AccessibilityInfo.announceForAccessibility(next.message);
      }),
    [device, toasts],
  );

  useEffect(() => {
    if (!toast || toast.kind === 'working') return;
    const timer = setTimeout(
      () => toasts.setState({ toast: null }),
      toast.kind === 'error' || toast.action ? 8000 : 3500,
    );
    return () => clearTimeout(timer);
  }, [device, toast, toasts]);

  // Over another screen, its Retry would seem to mean something else.
  useWhenScreenChanges(() => toast?.kind === 'error' && toasts.setState({ toast: null }));

  const action = toast?.action && {
    label: toast.action.label,
    onPress() {
      toasts.setState({ toast: null });
      return toast.action?.onPress();
    },
  };

  return (
    <View aria-live="polite" style={[styles.host, !action && styles.inert, { marginBottom: bottom }]}>
      {toast && (
        <Animated.View key={toast.message} entering={FadeIn.duration(MOTION_MS)} style={styles.toast}>
          <Callout kind={toast.kind} message={toast.message} action={action} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: GAP.gutter,
    right: GAP.gutter,
    bottom: 100,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  toast: { width: '100%', maxWidth: 440, borderRadius: CORNER.field, boxShadow: LIFT.floating },
});
