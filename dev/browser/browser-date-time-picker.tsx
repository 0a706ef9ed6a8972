import type { DateTimePickerProps } from '@/infrastructure/device/date-time-picker/date-time-picker.types';
import { useTheme } from '@/styles/theme.context';
import dayjs from 'dayjs';

const INPUT_TYPES = { date: 'date', datetime: 'datetime-local' };
const INPUT_FORMATS = { date: 'YYYY-MM-DD', datetime: 'YYYY-MM-DDTHH:mm' };

export function BrowserDateTimePicker({ label, mode, value, minimumDate, onChange }: DateTimePickerProps) {
  const { colors, colorScheme } = useTheme();

  return (
    <input
      aria-label={label}
      type={INPUT_TYPES[mode]}
      defaultValue={dayjs(value).format(INPUT_FORMATS[mode])}
      min={minimumDate && dayjs(minimumDate).format(INPUT_FORMATS[mode])}
      onChange={(event) => event.target.value && onChange(dayjs(event.target.value).toDate())}
      style={{
        padding: 16,
        border: 0,
        borderRadius: 12,
        font: '16px Inter_400Regular',
        background: colors.inputBackground,
        color: colors.text,
        colorScheme,
      }}
    />
  );
}
