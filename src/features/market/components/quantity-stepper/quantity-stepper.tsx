import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Field } from '@/components/field/field';
import { IconButton } from '@/components/icon-button/icon-button';
import { MAX_FONT_SCALES } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createQuantityStepperStyles } from './quantity-stepper.styles';
import { MAX_QUANTITY } from '../../services/order-schema';

interface QuantityStepperProps {
  value: string;
  onChange: (value: string) => void;
  errorMessage?: string;
}

export function QuantityStepper({ value, onChange, errorMessage }: QuantityStepperProps) {
  const styles = useThemedStyles(createQuantityStepperStyles);
  const { colorScheme } = useTheme();
  const { t } = useTranslation();
  const quantity = Math.max(0, Number.parseInt(value, 10) || 0);

  return (
    <Field label={t('orders.quantity')} errorMessage={errorMessage}>
      <IconButton
        icon="remove"
        label={t('orders.decreaseQuantity')}
        isDisabled={quantity <= 1}
        onPress={() => onChange(String(Math.min(quantity - 1, MAX_QUANTITY)))}
      />
      <TextInput
        aria-label={t('orders.quantity')}
        inputMode="numeric"
        selectTextOnFocus
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES.content}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <IconButton
        icon="add"
        label={t('orders.increaseQuantity')}
        isDisabled={quantity >= MAX_QUANTITY}
        onPress={() => onChange(String(quantity + 1))}
      />
    </Field>
  );
}
