import { type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import OTPTextInput from 'react-native-otp-textinput';

import { MAX_FONT_SCALES } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createCodeInputStyles } from './code-input.styles';

export const CODE_LENGTH = 6;
// Long enough for a pasted code with the text around it.
const MAX_CELL_LENGTH = 200;

export interface CodeInputHandle {
  clear(): void;
}

interface CodeInputProps {
  onChange: (code: string) => void;
  ref: Ref<CodeInputHandle>;
}

export function CodeInput({ onChange, ref }: CodeInputProps) {
  const styles = useThemedStyles(createCodeInputStyles);
  const { colors, colorScheme } = useTheme();
  const { t } = useTranslation();
  const cellsRef = useRef<OTPTextInput>(null);
  const codeRef = useRef('');

  // The library keeps only the first digit of a paste and accepts letters, so this component owns the value.
  function showCode(code: string) {
    codeRef.current = code;
    cellsRef.current?.setValue(code);
    onChange(code);
  }

  function handleCellText(text: string) {
    const digits = text.replace(/\D/g, '');
    const pastedCode = /\b\d{6}\b/.exec(text)?.[0] ?? digits.slice(-CODE_LENGTH);
    showCode(
      pastedCode.length === CODE_LENGTH ? pastedCode : (codeRef.current + digits.slice(-1)).slice(0, CODE_LENGTH),
    );
  }

  useImperativeHandle(ref, () => ({ clear: () => showCode('') }));

  return (
    <OTPTextInput
      ref={cellsRef}
      aria-label={t('codeForm.digit')}
      autoFocus
      autoComplete="one-time-code"
      keyboardType="number-pad"
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
      inputCount={CODE_LENGTH}
      maxLength={MAX_CELL_LENGTH}
      onChangeText={(text) => text && handleCellText(text)}
      handleTextChange={(code) => cellsRef.current?.inputs[Math.min(code.length, CODE_LENGTH - 1)]?.focus()}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && showCode(codeRef.current.slice(0, -1))}
      tintColor={colors.primary}
      offTintColor={colors.inputBackground}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
    />
  );
}
