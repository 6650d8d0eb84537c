import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useKeep, useKept } from '../../hooks/useKeptInput';
import { SheetContext, type SheetControls } from '../../hooks/useSheet';
import { useWhenScreenChanges } from '../../hooks/useWhenScreenChanges';
import { useApp } from '../../stores/context';
import type { OpenSheet } from '../../stores/sheets';
import { ToastHost } from '../feedback';
import { sheetTitleId } from './Sheet';

/** Each sheet lies inside the one below it. Toasts lie on the topmost. */
export function SheetHost(): ReactElement {
  const { sheets } = useApp();
  const { stack } = useStore(sheets);
  const interruptedForms = useKept<OpenSheet[]>('sheets');
  useKeep(
    'sheets',
    stack.filter(({ isForm }) => isForm),
  );

  useEffect(() => {
    if (interruptedForms) sheets.setState({ stack: interruptedForms });
    return () => sheets.setState({ stack: [] });
  }, [interruptedForms, sheets]);

  return stack.reduceRight(
    (above, sheet, index) => (
      <Layer key={sheet.id} sheet={sheet} depth={index + 1}>
        {above}
      </Layer>
    ),
    <ToastHost />,
  );
}

function Layer({ sheet, depth, children }: { sheet: OpenSheet; depth: number; children: ReactNode }): ReactElement {
  const { content, closing, close, finish } = sheet;
  const mayDismiss = useRef<() => Promise<boolean>>(null);

  const controls = useMemo(
    (): SheetControls => ({
      depth,
      dismiss: () => (mayDismiss.current ? void mayDismiss.current().then((allowed) => allowed && close()) : close()),
      guard(allow) {
        mayDismiss.current = allow;
        return () => (mayDismiss.current = null);
      },
    }),
    [close, depth],
  );

  // A browser's Back button and a tapped link work through a sheet.
  useWhenScreenChanges(controls.dismiss);

  // Earlier news would lie on this sheet's buttons.
  const { toasts } = useApp();
  useEffect(() => toasts.setState({ toast: null }), [toasts]);

  // Asked to close a modal that holds another, iOS closes only the upper one. So there all sheets share the first.
  const sharesModal = Platform.OS === 'ios' && depth > 1;
  // iOS opens no picker or other modal until that one has gone, so its result waits for `onDismiss`.
  const awaitsDismissal = Platform.OS === 'ios' && depth === 1;

  useEffect(() => {
    if (closing && !awaitsDismissal) finish();
  }, [awaitsDismissal, closing, finish]);

  useEffect(() => {
    if (sharesModal) Keyboard.dismiss();
  }, [sharesModal]);

  const body = (
    <View
      aria-modal={sharesModal || undefined}
      onAccessibilityEscape={controls.dismiss}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <SheetContext value={controls}>{content}</SheetContext>
      {children}
    </View>
  );
  if (sharesModal) return body;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-labelledby={sheetTitleId(depth)}
      visible={!closing}
      onDismiss={finish}
      onRequestClose={controls.dismiss}
    >
      <GestureHandlerRootView>{body}</GestureHandlerRootView>
    </Modal>
  );
}
