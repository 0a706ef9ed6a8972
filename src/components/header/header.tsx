import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { IconButton } from '@/components/icon-button/icon-button';
import { MAX_FONT_SCALES } from '@/styles/theme';
import { useThemedStyles } from '@/styles/theme.context';

import { createHeaderStyles } from './header.styles';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  actions?: ReactNode;
}

/** The header of the five tabs. */
export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  const styles = useThemedStyles(createHeaderStyles);

  return (
    <View style={styles.tabHeader}>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="screenTitle"
          color="titleText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        >
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color="mutedText"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        >
          {subtitle}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

interface StackHeaderProps {
  /** Text, or an element that takes the title's space. */
  title?: ReactNode;
  subtitle?: string;
  actions?: ReactNode;
}

/** The header of a screen that opens on top of another. */
export function StackHeader({ title, subtitle, actions }: StackHeaderProps) {
  const styles = useThemedStyles(createHeaderStyles);
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.stackHeader}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.titles}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
        {subtitle ? (
          <AppText
            variant="caption"
            color="mutedText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
