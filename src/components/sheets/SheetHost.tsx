import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useKeep, useKept } from '../../hooks/useKeptInput';
import { SheetContext, type SheetControls } from '../../hooks/useSheet';
import { useApp } from '../../stores/context';
import type { OpenSheet } from '../../stores/sheets';
import { ToastHost } from '../feedback';
import { sheetTitleId } from './Sheet';

/** Each sheet lies inside the one below it, which is the only way that iOS shows two. Toasts lie on the topmost. */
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

  // iOS opens no picker or other sheet until this one has gone, so there the result waits for `onDismiss`.
  useEffect(() => {
    if (closing && Platform.OS !== 'ios') finish();
  }, [closing, finish]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-labelledby={sheetTitleId(depth)}
      visible={!closing}
      onDismiss={finish}
      onRequestClose={controls.dismiss}
    >
      <GestureHandlerRootView>
        <SheetContext value={controls}>{content}</SheetContext>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}
