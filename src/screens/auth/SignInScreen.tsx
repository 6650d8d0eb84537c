import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText, BrandMark, Stack } from '../../components/basics';
import { Callout, ToastHost } from '../../components/feedback';
import { BrandSurface } from '../../components/layout';
import { FILL, FLOATING_CLEARANCE } from '../../constants/layout';
import { CORNER, GAP } from '../../constants/theme';
import { useAtDesk } from '../../hooks/useTheme';
import { useApp } from '../../stores/context';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const { interrupted, startProblem, start } = useStore(useApp().session);
  const [atDesk, insets] = [useAtDesk(), useSafeAreaInsets()];
  const [{ email, sent }, setStep] = useState({ email: interrupted?.user.email ?? '', sent: false });

  return (
    <View role="main" style={FILL}>
      <KeyboardAwareScrollView
        bottomOffset={FLOATING_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={atDesk && styles.sideBySide}
      >
        <BrandSurface style={[styles.hero, atDesk ? FILL : styles.phoneHero, { paddingTop: insets.top + GAP.xxxl }]}>
          <BrandMark size={84} />
          <AppText role="heading" type="display">
            Docketwell
          </AppText>
          <AppText tone="quiet">Legal cases and employee care</AppText>
        </BrandSurface>
        <View style={[styles.side, atDesk && FILL, { paddingBottom: insets.bottom }]}>
          <Stack gap="gutter" style={styles.form}>
            {interrupted && (
              <Callout kind="info" message="Your sign-in has ended. Sign in again to carry on where you were." />
            )}
            {startProblem && (
              <Callout kind="warning" message={startProblem.message} action={{ label: 'Retry', onPress: start }} />
            )}
            {sent ? (
              <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
            ) : (
              <EmailStep email={email} onSent={(to) => setStep({ email: to, sent: true })} />
            )}
          </Stack>
        </View>
      </KeyboardAwareScrollView>
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexGrow: 1, flexDirection: 'row' },
  hero: { paddingBottom: GAP.xxxl, alignItems: 'center', justifyContent: 'center', gap: GAP.sm },
  phoneHero: { minHeight: 300, borderBottomLeftRadius: CORNER.hero, borderBottomRightRadius: CORNER.hero },
  side: { alignItems: 'center', justifyContent: 'center' },
  form: { width: '100%', maxWidth: 440, padding: GAP.xl },
});
