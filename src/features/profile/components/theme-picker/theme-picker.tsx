import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Touchable } from '@/components/touchable/touchable';
import type { Preferences } from '@/infrastructure/preferences/preferences.slice';
import { useThemedStyles } from '@/styles/theme.context';

import { createThemePickerStyles } from './theme-picker.styles';
import { ThemePreview } from './theme-preview';
import { RadioIcon } from '../radio-row/radio-row';

const THEME_NAMES = ['system', 'light', 'dark'] as const;

interface ThemePickerProps {
  value: Preferences['theme'];
  onChange: (theme: Preferences['theme']) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps) {
  const styles = useThemedStyles(createThemePickerStyles);
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('profile.appearance.theme')} style={styles.options}>
      {THEME_NAMES.map((theme) => (
        <Touchable
          key={theme}
          role="radio"
          aria-checked={theme === value}
          onPress={() => onChange(theme)}
          style={styles.option}
        >
          <View style={[styles.frame, theme === value && styles.selectedFrame]}>
            <ThemePreview theme={theme} />
          </View>
          <AppText variant="label" align="center">
            {t(`profile.appearance.themes.${theme}`)}
          </AppText>
          <RadioIcon isChecked={theme === value} />
        </Touchable>
      ))}
    </View>
  );
}
