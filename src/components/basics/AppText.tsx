import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';

interface Props extends TextProps {
  type?: keyof typeof TYPE;
  tone?: 'text' | 'quiet' | 'primary' | 'danger';
  color?: string;
  /** A paragraph follows its own script's direction. Anything else lines up with the layout. */
  paragraph?: boolean;
}

export function AppText({ type = 'body', tone = 'text', color, paragraph, style, ...rest }: Props): ReactElement {
  const palette = usePalette();

  // A browser speaks an alert by itself, and a phone does not.
  const alert = rest.role === 'alert' && typeof rest.children === 'string' && rest.children;
  useEffect(() => {
    if (alert) AccessibilityInfo.announceForAccessibility(alert);
  }, [alert]);

  return (
    <Text
      selectable={paragraph}
      {...rest}
      style={[styles[type], !paragraph && styles.aligned, { color: color ?? palette[tone] }, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, aligned: { textAlign: 'left' } });
