import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, GAP, LIFT } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** A card that can be pressed holds no other control. */
  onPress?(): unknown;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, selected, style }: Props): ReactElement {
  const styles = useStyles();
  const look = [styles.card, selected && styles.selected, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

/** A card whose children are parted by lines. */
export function RuledCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.ruled}>
      {(Children.toArray(children) as ReactElement[]).map((child, index) => (
        <View key={child.key} style={[styles.part, index > 0 && styles.rule]}>
          {child}
        </View>
      ))}
    </Card>
  );
}

export function CardFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.rule, styles.footer]}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  card: {
    padding: 14,
    gap: 10,
    borderRadius: CORNER.card,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
    boxShadow: LIFT.card,
  },
  selected: { borderColor: palette.primary },
  ruled: { paddingVertical: 2, gap: 0 },
  part: { paddingVertical: GAP.md },
  rule: { borderTopWidth: 1, borderTopColor: palette.line },
  footer: { paddingTop: 10, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: GAP.md },
}));
