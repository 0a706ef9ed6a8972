import { type Ref, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { Field, type FieldProps } from '@/components/field/field';
import { Icon, type IconName } from '@/components/icon/icon';
import { MAX_FONT_SCALES } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createTextFieldStyles } from './text-field.styles';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
} satisfies TextInputProps;

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  isInvalid,
  icon,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useThemedStyles(createTextFieldStyles);
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} isInvalid={isInvalid} isFocused={isFocused}>
      {icon && <Icon name={icon} size={20} color="mutedText" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.mutedText}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES.content}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
