import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Text, type TextProps } from 'react-native';
import { TYPE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';

interface Props extends TextProps {
  type?: keyof typeof TYPE;
  tone?: 'text' | 'quiet' | 'primary' | 'danger';
  color?: string;
  /** A paragraph follows its own script's direction. Anything else lines up with the layout. */
  paragraph?: boolean;
}

export function AppText({ type = 'body', tone = 'text', color, paragraph, style, ...rest }: Props): ReactElement {
  const styles = useStyles();

  // A browser speaks an alert by itself, and a phone does not.
  const alert = rest.role === 'alert' && typeof rest.children === 'string' && rest.children;
  useEffect(() => {
    if (alert) AccessibilityInfo.announceForAccessibility(alert);
  }, [alert]);

  return (
    <Text
      selectable={paragraph}
      {...rest}
      style={[styles[type], !paragraph && styles.aligned, color ? { color } : styles[tone], style]}
    />
  );
}

const useStyles = themedStyles(({ text, quiet, primary, danger }) => ({
  ...TYPE,
  aligned: { textAlign: 'left' },
  text: { color: text },
  quiet: { color: quiet },
  primary: { color: primary },
  danger: { color: danger },
}));
