import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { useScrollIntoView } from '@/components/form-scroll-view/use-scroll-into-view.hook';
import { Icon, type IconName } from '@/components/icon/icon';
import { InlineError } from '@/components/inline-error/inline-error';
import { Touchable } from '@/components/touchable/touchable';
import { useThemedStyles } from '@/styles/theme.context';

import { createFieldStyles } from './field.styles';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Marks the frame of a field whose error is shown elsewhere. */
  isInvalid?: boolean;
}

/** The label, frame, hint and error around an input. */
export function Field({
  label,
  hint,
  errorMessage,
  isInvalid = errorMessage !== undefined,
  isFocused = false,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }) {
  const styles = useThemedStyles(createFieldStyles);
  const scrollProps = useScrollIntoView(isFocused);

  return (
    <View {...scrollProps} style={styles.field}>
      <AppText aria-hidden variant="secondary" weight="semibold">
        {label}
      </AppText>
      <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>{children}</View>
      <InlineError message={errorMessage} />
      {hint && !errorMessage ? (
        <AppText variant="secondary" color="mutedText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface PressableFieldProps extends FieldProps {
  /** The chosen value as text. Without it, `placeholder` shows. */
  valueText?: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or on another screen. */
export function PressableField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: PressableFieldProps) {
  const styles = useThemedStyles(createFieldStyles);
  const text = valueText ?? placeholder ?? '';

  return (
    <Field {...fieldProps}>
      <Touchable aria-label={`${fieldProps.label}: ${text}`} onPress={() => onPress()} style={styles.button}>
        <AppText variant="message" color={valueText ? 'text' : 'mutedText'} numberOfLines={1} style={styles.value}>
          {text}
        </AppText>
        <Icon name={icon} size={18} color="mutedText" />
      </Touchable>
    </Field>
  );
}
