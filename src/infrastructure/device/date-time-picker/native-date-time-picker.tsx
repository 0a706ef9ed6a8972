import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useTheme } from '@/styles/theme.context';

import type { DateTimePickerProps } from './date-time-picker.types';

function InlinePicker({ label, mode, value, minimumDate, onChange }: DateTimePickerProps) {
  const { colors, colorScheme } = useTheme();
  const { i18n } = useTranslation();

  return (
    <DateTimePicker
      aria-label={label}
      display="inline"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      locale={i18n.language}
      accentColor={colors.primary}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no combined picker, so this asks for the date and then for the time. */
function DialogPicker({ mode, value, minimumDate, onChange, onDismiss }: DateTimePickerProps) {
  const openDialogs = useEffectEvent(() => {
    function confirmValue(_event: unknown, date: Date) {
      onChange(date);
      onDismiss();
    }

    function openTimeDialog(_event: unknown, date: Date) {
      DateTimePickerAndroid.open({ mode: 'time', value: date, onValueChange: confirmValue, onDismiss });
    }

    const onValueChange = mode === 'date' ? confirmValue : openTimeDialog;
    DateTimePickerAndroid.open({ mode: 'date', value, minimumDate, onValueChange, onDismiss });
  });

  useEffect(() => openDialogs(), []);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
