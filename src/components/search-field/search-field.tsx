import { useTranslation } from 'react-i18next';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import { IconButton } from '@/components/icon-button/icon-button';
import { Touchable } from '@/components/touchable/touchable';
import { MAX_FONT_SCALES } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createSearchFieldStyles } from './search-field.styles';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  const styles = useThemedStyles(createSearchFieldStyles);
  const { colors, colorScheme } = useTheme();
  const { t } = useTranslation();

  return (
    <View style={[styles.frame, style]}>
      <Icon name="search-outline" size={20} color="mutedText" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES.content}
        placeholderTextColor={colors.mutedText}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="muted"
          label={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

/** Looks like a search field, and opens a search screen. */
export function SearchButton({ placeholder, onPress }: { placeholder: string; onPress: () => void }) {
  const styles = useThemedStyles(createSearchFieldStyles);

  return (
    <Touchable onPress={() => onPress()} style={styles.frame}>
      <Icon name="search-outline" size={20} color="mutedText" />
      <AppText variant="message" color="mutedText">
        {placeholder}
      </AppText>
    </Touchable>
  );
}
