import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { FILL } from '../../constants/layout';

const MAX_SCALE = 6;
const WHOLE = { scale: 1, x: 0, y: 0 };

export function ZoomableImage({ uri, label, onError }: { uri: string; label: string; onError(): void }): ReactElement {
  const view = useSharedValue(WHOLE);
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const scale = Math.min(MAX_SCALE, view.get().scale * scaleChange);
    view.set(scale > 1 ? { ...view.get(), scale } : WHOLE);
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { scale, x, y } = view.get();
    if (scale > 1) view.set({ scale, x: x + changeX, y: y + changeY });
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => view.set({ ...WHOLE, scale: view.get().scale > 1 ? 1 : 2.5 }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          onError={onError}
          style={[styles.image, placed]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { ...FILL, overflow: 'hidden' }, image: { flex: 1 } });
