import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FILL, MOTION_MS } from '../../constants/layout';
import { BRAND, CORNER, GAP } from '../../constants/theme';
import { SheetContext } from '../../hooks/useSheet';
import { themedStyles, useAtDesk } from '../../hooks/useTheme';
import { useProvided } from '../../stores/context';
import { isStrayTap } from '../../utils/taps';
import { AppText, IconButton, Inline, Stack } from '../basics';

const RISE = 40;
const DISMISS_DRAG = 90;

export const sheetTitleId = (depth: number): string => `sheet-title-${depth}`;

interface Props {
  title: string;
  detail?: string;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on a phone, and a centred dialog at a desk. Show it with `useShowSheet`. */
export function Sheet({ title, detail, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const atDesk = useAtDesk();
  const insets = useSafeAreaInsets();
  const { depth, dismiss } = useProvided(SheetContext);

  const drop = useSharedValue(RISE);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, { duration: MOTION_MS })), [drop]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      drop.set(withTiming(0, { duration: MOTION_MS }));
      if (translationY > DISMISS_DRAG) dismiss();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.stage, atDesk && styles.deskStage, { paddingTop: insets.top + GAP.xxl }]}
    >
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(tap) => isStrayTap(tap) || dismiss()}
      />
      <Animated.View style={[styles.sheet, atDesk && styles.dialog, { paddingBottom: insets.bottom }, position]}>
        {!atDesk && (
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.grip}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
        )}
        <Inline style={styles.header}>
          <View style={FILL}>
            <AppText id={sheetTitleId(depth)} role="heading" aria-level={2} type="heading" numberOfLines={3}>
              {title}
            </AppText>
            {!!detail && (
              <AppText type="small" tone="quiet">
                {detail}
              </AppText>
            )}
          </View>
          <IconButton label="Close" icon="close" onPress={dismiss} />
        </Inline>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
        {!!footer && (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  deskStage: { justifyContent: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: BRAND.scrim },
  sheet: {
    width: '100%',
    maxWidth: 640,
    flexShrink: 1,
    borderTopLeftRadius: CORNER.hero,
    borderTopRightRadius: CORNER.hero,
    backgroundColor: palette.card,
  },
  dialog: {
    maxWidth: 480,
    marginBottom: GAP.xxl,
    paddingTop: GAP.gutter,
    borderRadius: CORNER.hero,
    overflow: 'hidden',
  },
  grip: { alignItems: 'center', paddingVertical: 10 },
  handle: { width: 40, height: 4, borderRadius: CORNER.round, backgroundColor: palette.line },
  header: { paddingHorizontal: GAP.gutter, paddingBottom: GAP.sm },
  body: { padding: GAP.gutter, paddingTop: GAP.xs, gap: GAP.lg },
  footer: { padding: GAP.gutter, paddingTop: GAP.xs },
}));
