import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { Button } from '@/components/button/button';
import { type FieldProps, PressableField } from '@/components/field/field';
import { useAppServices } from '@/infrastructure/app-services';
import { formatDay, formatDayAndTime } from '@/infrastructure/i18n/formatters';
import { useThemedStyles } from '@/styles/theme.context';

import { createDateTimeFieldStyles } from './date-time-field.styles';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'datetime';
  value: Date | null;
  onChange: (value: Date) => void;
  /** Makes the field optional. */
  onClear?: () => void;
  minimumDate?: Date;
}

export function DateTimeField({ mode, value, onChange, onClear, minimumDate, ...fieldProps }: DateTimeFieldProps) {
  const styles = useThemedStyles(createDateTimeFieldStyles);
  const { DateTimePicker } = useAppServices().device;
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formatValue = mode === 'date' ? formatDay : formatDayAndTime;
  const [today] = useState(() => new Date());
  const pickerValue = value ?? minimumDate ?? today;

  function togglePicker() {
    Keyboard.dismiss();
    // The iOS calendar reports no change when the user taps the day that it already shows.
    if (!value && Platform.OS === 'ios') onChange(pickerValue);
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View style={styles.container}>
      <PressableField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value ? formatValue(value) : undefined}
        placeholder={t('common.noDate')}
        onPress={togglePicker}
      />
      {isPickerOpen && (
        <DateTimePicker
          label={fieldProps.label}
          mode={mode}
          value={pickerValue}
          minimumDate={minimumDate}
          onChange={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      {value && onClear && (
        <Button
          variant="text"
          isCompact
          label={t('common.removeDate')}
          onPress={() => {
            setIsPickerOpen(false);
            onClear();
          }}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}
