import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button/button';
import { DateTimeField } from '@/components/date-time-field/date-time-field';
import { useThemedStyles } from '@/styles/theme.context';

import { createDateOptionsStyles } from './date-options.styles';
import {
  createPresetRange,
  DATE_PRESETS,
  type DateRange,
  formatDateRange,
  isReversedRange,
} from '../../services/date-range';
import { OptionRow } from '../option-row/option-row';

interface DateOptionsProps {
  value?: DateRange;
  onChange: (dateRange?: DateRange) => void;
}

function CustomRangeForm({ value, onChange, onBack }: DateOptionsProps & { onBack: () => void }) {
  const { t } = useTranslation();
  const [firstDay, setFirstDay] = useState(value?.firstDay);
  const [lastDay, setLastDay] = useState(value?.lastDay);
  const isReversed = isReversedRange({ firstDay, lastDay });

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('search.dates.firstDay')}
        value={firstDay ?? null}
        onChange={setFirstDay}
        onClear={() => setFirstDay(undefined)}
      />
      <DateTimeField
        mode="date"
        label={t('search.dates.lastDay')}
        value={lastDay ?? null}
        errorMessage={isReversed ? t('search.dates.reversed') : undefined}
        onChange={setLastDay}
        onClear={() => setLastDay(undefined)}
      />
      <Button
        label={t('search.dates.apply')}
        isDisabled={isReversed}
        onPress={() => onChange(firstDay || lastDay ? { firstDay, lastDay } : undefined)}
      />
      <Button variant="text" label={t('common.back')} onPress={onBack} />
    </>
  );
}

export function DateOptions({ value, onChange }: DateOptionsProps) {
  const styles = useThemedStyles(createDateOptionsStyles);
  const { t } = useTranslation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const customRange = value?.preset ? undefined : value;

  if (isFormOpen) {
    return <CustomRangeForm value={customRange} onChange={onChange} onBack={() => setIsFormOpen(false)} />;
  }

  return (
    <View role="radiogroup" style={styles.options}>
      <OptionRow title={t('search.dates.anyTime')} isSelected={!value} onPress={() => onChange(undefined)} />
      {DATE_PRESETS.map((preset) => (
        <OptionRow
          key={preset}
          title={t(`search.dates.${preset}`)}
          isSelected={value?.preset === preset}
          onPress={() => onChange(createPresetRange(preset))}
        />
      ))}
      <OptionRow
        title={t('search.dates.custom')}
        subtitle={customRange && formatDateRange(customRange)}
        isSelected={customRange !== undefined}
        onPress={() => setIsFormOpen(true)}
      />
    </View>
  );
}
