import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Button } from '@/components/button/button';
import { Field, type FieldProps, PressableField } from '@/components/field/field';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createSelectFieldStyles } from './select-field.styles';

interface SelectFieldProps<Value> extends FieldProps {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const styles = useThemedStyles(createSelectFieldStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const picker = (
    <Picker
      aria-label={fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={value}
      onValueChange={(newValue) => onChange(newValue)}
      dropdownIconColor={colors.mutedText}
      itemStyle={styles.wheelItem}
      style={Platform.OS !== 'ios' && styles.dropdown}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') return <Field {...fieldProps}>{picker}</Field>;

  // The iOS picker is a wheel, which is too tall for a form.
  return (
    <>
      <PressableField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet isOpen={isSheetOpen} title={fieldProps.label} onClose={() => setIsSheetOpen(false)}>
        {picker}
        <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
      </BottomSheet>
    </>
  );
}
