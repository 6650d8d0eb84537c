import { useEffect } from 'react';
import { Platform, View } from 'react-native';

/** Unlike React Native's own mock, it hides what lies under it, and on iOS tells when it has gone. */
export default function Modal({ visible = true, onDismiss, ...props }) {
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') onDismiss?.();
  }, [visible, onDismiss]);

  return visible && <View {...props} testID="native modal" aria-modal />;
}
