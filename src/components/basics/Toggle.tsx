import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FILL, TOUCH_SIZE } from '../../constants/layout';
import { GAP } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  onChange(checked: boolean): unknown;
}

export function Toggle({ label, detail, checked, onChange }: Props): ReactElement {
  const { primary, quiet } = usePalette();
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.row}>
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} color={checked ? primary : quiet} />
      <View style={FILL}>
        <AppText>{label}</AppText>
        {!!detail && (
          <AppText type="caption" tone="quiet">
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, marginVertical: -GAP.xs, flexDirection: 'row', alignItems: 'center', gap: GAP.md },
});
