import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text } from 'react-native';
import type { DateInputProps } from '../../../types/device';
import { DateSheet } from './DateSheet';

export function DateInput(props: DateInputProps): ReactElement {
  const { value, text, label, today, min, disabled, color, palette, onChange } = props;
  const [isSheetOpen, setSheetOpen] = useState(false);

  // The picker's Dates are made and read in the phone's own zone, so no zone can move the day.
  const shown = value || today;
  const initialDate = parseISO(min && shown < min ? min : shown);
  const minimumDate = min ? parseISO(min) : undefined;

  function choose(date: Date | null): void {
    setSheetOpen(false);
    onChange(date ? lightFormat(date, 'yyyy-MM-dd') : '');
  }

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setSheetOpen(true);

    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      minimumDate,
      neutralButton: { label: 'Clear' },
      onValueChange: (_event, date) => choose(date),
      onNeutralButtonPress: () => choose(null),
    });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        disabled={disabled}
        onPress={openPicker}
        style={({ pressed }) => [styles.field, pressed && styles.pressed]}
      >
        <Text style={[styles.text, { color }]}>{text}</Text>
      </Pressable>
      {isSheetOpen && (
        <DateSheet
          title={label}
          palette={palette}
          initialDate={initialDate}
          minimumDate={minimumDate}
          onChoose={choose}
          onCancel={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', justifyContent: 'center', minHeight: 44 },
  pressed: { opacity: 0.6 },
  text: { fontSize: 16 },
});
