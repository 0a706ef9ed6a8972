import { useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScrollIntoView } from '@/components/form-scroll-view/use-scroll-into-view.hook';
import { InlineError } from '@/components/inline-error/inline-error';
import { SelectField } from '@/components/select-field/select-field';
import { TextField } from '@/components/text-field/text-field';
import type { Currency } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { createMoneyFieldStyles } from './money-field.styles';
import { findCurrency } from '../../currencies.service';
import { formatAmountInput } from '../../format-money';
import { getDecimalSeparator, getDeviceCurrencyCode } from '../../money-locale';
import type { MoneyInput } from '../../money-schema';

const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'GBP'];

/** The phone's currency, then the common ones, then the others in alphabetical order. */
function createCurrencyOptions(currencies: Currency[]) {
  const codes = currencies.map((currency) => currency.code);
  const preferredCodes = [getDeviceCurrencyCode() ?? '', ...COMMON_CURRENCY_CODES].filter((code) =>
    codes.includes(code),
  );
  return [...new Set([...preferredCodes, ...codes])].map((code) => ({ value: code, label: code }));
}

interface FormMoneyFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, MoneyInput>;
  label: string;
  currencies: Currency[];
}

/** An amount beside its currency. `createMoneySchema` validates the value. */
export function FormMoneyField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  currencies,
}: FormMoneyFieldProps<Values, Output>) {
  const styles = useThemedStyles(createMoneyFieldStyles);
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const moneyInput: MoneyInput = value;
  const currency = findCurrency(currencies, moneyInput.currency);
  const [isFocused, setIsFocused] = useState(false);
  const scrollProps = useScrollIntoView(isFocused);

  return (
    <View {...scrollProps} style={styles.field}>
      <View style={styles.row}>
        <View style={styles.amount}>
          <TextField
            ref={ref}
            label={label}
            inputMode="decimal"
            placeholder={currency && formatAmountInput(0, currency, getDecimalSeparator())}
            value={moneyInput.amountText}
            onChangeText={(amountText) => onChange({ ...moneyInput, amountText })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur();
            }}
            isInvalid={fieldState.invalid}
          />
        </View>
        <View style={styles.currency}>
          <SelectField
            label={t('money.currency')}
            options={createCurrencyOptions(currencies)}
            value={moneyInput.currency}
            onChange={(code) => onChange({ ...moneyInput, currency: code })}
          />
        </View>
      </View>
      <InlineError message={fieldState.error?.message} />
    </View>
  );
}
