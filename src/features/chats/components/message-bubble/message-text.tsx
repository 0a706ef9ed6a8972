import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { Linking, Text } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { useToast } from '@/components/toast/toast-provider';
import { useThemedStyles } from '@/styles/theme.context';

import { createMessageTextStyles } from './message-text.styles';
import { splitTextIntoLinks } from '../../services/text-links';

const FIGURE_SPACE = '\u2007';

interface MessageTextProps {
  text: string;
  isOnFill: boolean;
  /** Space to keep free at the end of the last line, in digit widths. */
  reservedLength: number;
}

export function MessageText({ text, isOnFill, reservedLength }: MessageTextProps) {
  const styles = useThemedStyles(createMessageTextStyles);
  const { t } = useTranslation();
  const toast = useToast();

  function openLink(url: string) {
    Linking.openURL(url).catch(() => toast.showError(t('chats.message.cannotOpenLink')));
  }

  return (
    <AppText variant="message" color={isOnFill ? 'onFill' : 'text'}>
      {splitTextIntoLinks(text, getLocales()[0].regionCode ?? '').map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            onPress={() => openLink(url)}
            style={[styles.link, !isOnFill && styles.tintedLink]}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
      {reservedLength > 0 && <Text style={styles.spacer}>{` ${FIGURE_SPACE.repeat(reservedLength)}`}</Text>}
    </AppText>
  );
}
