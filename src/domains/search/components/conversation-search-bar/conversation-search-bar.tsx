import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { IconButton } from '@/components/icon-button/icon-button';
import { SearchField } from '@/components/search-field/search-field';
import { useConversationMatches } from '@/domains/search/use-conversation-matches.hook';
import { useIsAwaitingConnection } from '@/domains/search/use-is-awaiting-connection.hook';
import { QUERY_LIMITS, useSearchQuery } from '@/domains/search/use-search-query.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';
import { formatNumber } from '@/infrastructure/i18n/formatters';
import { useThemedStyles } from '@/styles/theme.context';

import { createConversationSearchBarStyles } from './conversation-search-bar.styles';

interface ConversationSearchBarProps {
  chatId: string;
  /** Called with the newest match of each new query, again for each step, and with undefined while none is selected. */
  onSelectMatch: (sequence: number | undefined) => void;
  onClose: () => void;
}

/** Replaces a conversation's header while the user searches in it. */
export function ConversationSearchBar({ chatId, onSelectMatch, onClose }: ConversationSearchBarProps) {
  const styles = useThemedStyles(createConversationSearchBarStyles);
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { status, query } = useSearchQuery(text);
  const { request, ...matches } = useConversationMatches({ chatId, query, onSelectMatch });
  const isAwaitingConnection = useIsAwaitingConnection(request);
  const hasFailed = request.isError && !isAwaitingConnection;

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  function getStatusText(): string {
    if (status !== 'valid') return t(status === 'tooLong' ? 'search.tooLong' : 'search.tooShort', QUERY_LIMITS);
    if (isAwaitingConnection) return t('search.offlineTitle');
    if (hasFailed) return getErrorMessage(request.error);
    if (!request.currentData) return t('search.conversation.searching');
    if (matches.totalCount === 0) return t('states.noResultsTitle');
    return t('search.conversation.position', {
      position: formatNumber(matches.position),
      total: formatNumber(matches.totalCount),
    });
  }

  return (
    <View style={styles.bar}>
      <View style={styles.fieldRow}>
        <IconButton icon="chevron-back" label={t('search.conversation.close')} onPress={onClose} />
        <SearchField
          autoFocus
          placeholder={t('search.conversation.placeholder')}
          value={text}
          onChangeText={setText}
          style={styles.field}
        />
      </View>
      <View style={styles.matchRow}>
        <AppText
          aria-live="polite"
          variant="label"
          color={matches.totalCount > 0 ? 'text' : 'mutedText'}
          style={styles.status}
        >
          {getStatusText()}
        </AppText>
        {hasFailed && <Button variant="text" isCompact label={t('common.retry')} onPress={request.refetch} />}
        <View style={!matches.hasOlderMatch && styles.unavailable}>
          <IconButton
            icon="chevron-up"
            label={t('search.conversation.olderMatch')}
            isDisabled={!matches.hasOlderMatch}
            onPress={matches.selectOlderMatch}
          />
        </View>
        <View style={!matches.hasNewerMatch && styles.unavailable}>
          <IconButton
            icon="chevron-down"
            label={t('search.conversation.newerMatch')}
            isDisabled={!matches.hasNewerMatch}
            onPress={matches.selectNewerMatch}
          />
        </View>
      </View>
    </View>
  );
}
