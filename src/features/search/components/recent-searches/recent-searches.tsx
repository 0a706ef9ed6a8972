import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { EmptyState } from '@/components/empty-state/empty-state';
import { IconButton } from '@/components/icon-button/icon-button';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { Touchable } from '@/components/touchable/touchable';
import { useAppDispatch, useAppSelector } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { createRecentSearchesStyles } from './recent-searches.styles';
import { recentSearchesCleared, recentSearchRemoved, selectRecentSearches } from '../../services/recent-searches.slice';

interface RecentSearchesProps {
  /** Says why no search runs yet. */
  hint?: string;
  onSelect: (query: string) => void;
}

/** The user's recent queries, or an introduction to search while there are none. */
export function RecentSearches({ hint, onSelect }: RecentSearchesProps) {
  const styles = useThemedStyles(createRecentSearchesStyles);
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const queries = useAppSelector(selectRecentSearches);

  if (queries.length === 0) {
    return (
      <EmptyState icon="search" title={hint ?? t('search.introTitle')} description={t('search.introDescription')} />
    );
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {hint !== undefined && (
        <AppText aria-live="polite" variant="secondary" color="mutedText" align="center" style={styles.hint}>
          {hint}
        </AppText>
      )}
      <View style={styles.header}>
        <AppText role="heading" variant="secondary" weight="semibold" color="mutedText" style={styles.text}>
          {t('search.recent.title')}
        </AppText>
        <Button
          variant="text"
          isCompact
          label={t('search.recent.clear')}
          onPress={() => dispatch(recentSearchesCleared())}
        />
      </View>
      {queries.map((query) => (
        <View key={query} style={styles.row}>
          <Touchable onPress={() => onSelect(query)} style={styles.button}>
            <IconTile icon="time-outline" tone="neutral" size={36} />
            <AppText variant="message" numberOfLines={1} style={styles.text}>
              {query}
            </AppText>
          </Touchable>
          <IconButton
            icon="close"
            variant="muted"
            label={t('search.recent.remove', { query })}
            onPress={() => dispatch(recentSearchRemoved(query))}
          />
        </View>
      ))}
    </ScrollView>
  );
}
