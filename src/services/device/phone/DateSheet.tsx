import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateInputProps } from '../../../types/device';

interface DateSheetProps {
  title: string;
  palette: DateInputProps['palette'];
  initialDate: Date;
  minimumDate?: Date;
  /** Null clears the field. */
  onChoose(date: Date | null): void;
  onCancel(): void;
}

/** iOS has a calendar view, but no dialog around it. */
export function DateSheet({
  title,
  palette,
  initialDate,
  minimumDate,
  onChoose,
  onCancel,
}: DateSheetProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" supportedOrientations={['portrait', 'landscape']} onRequestClose={onCancel}>
      <View style={styles.backdrop} onAccessibilityEscape={onCancel}>
        <Pressable role="button" aria-label="Cancel" onPress={onCancel} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { backgroundColor: palette.card, paddingBottom: insets.bottom }]}>
          <View style={styles.bar}>
            <Action title="Clear" color={palette.primary} onPress={() => onChoose(null)} />
            <Text role="heading" style={[styles.title, { color: palette.text }]}>
              {title}
            </Text>
            <Action title="Done" color={palette.primary} onPress={() => onChoose(date)} />
          </View>
          <ScrollView bounces={false} contentContainerStyle={styles.calendar}>
            <DateTimePicker
              mode="date"
              display="inline"
              value={date}
              minimumDate={minimumDate}
              themeVariant={palette.scheme}
              accentColor={palette.primary}
              onValueChange={(_event, tapped) => setDate(tapped)}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

function Action({ title, color, onPress }: { title: string; color: string; onPress(): void }): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.action, pressed && styles.pressed]}>
      <Text style={[styles.actionText, { color }]}>{title}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  sheet: { width: '100%', maxWidth: 480, maxHeight: '90%', borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8, paddingTop: 8 },
  title: { flex: 1, textAlign: 'center', fontSize: 16, fontWeight: '700' },
  action: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12 },
  actionText: { fontSize: 16, fontWeight: '600' },
  pressed: { opacity: 0.6 },
  calendar: { alignItems: 'center' },
});
