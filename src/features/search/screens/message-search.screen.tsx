import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/button/button';
import { EmptyState } from '@/components/empty-state/empty-state';
import { Screen } from '@/components/screen/screen';
import { SearchField } from '@/components/search-field/search-field';
import { Skeleton } from '@/components/skeleton/skeleton';
import { QUERY_LIMITS, useSearchQuery } from '@/domains/search/use-search-query.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { createMessageSearchStyles } from './message-search.screen.styles';
import { FilterBar } from '../components/filter-bar/filter-bar';
import { RecentSearches } from '../components/recent-searches/recent-searches';
import { SearchResults } from '../components/search-results/search-results';
import { recentSearchAdded } from '../services/recent-searches.slice';
import { hasActiveFilter, type SearchFilters } from '../services/search-filters';

export function MessageSearchScreen() {
  const styles = useThemedStyles(createMessageSearchStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const { status, query } = useSearchQuery(text);

  function saveRecentSearch() {
    if (status === 'valid') dispatch(recentSearchAdded(text.trim()));
  }

  function openResult(chatId: string, sequence?: number) {
    saveRecentSearch();
    Keyboard.dismiss();
    navigation.navigate('Conversation', { chatId, sequence });
  }

  function renderContent() {
    if (query !== null) {
      return (
        <SearchResults
          query={query}
          filters={filters}
          onClearFilters={() => setFilters({})}
          onOpenResult={openResult}
        />
      );
    }
    if (status === 'valid') return <Skeleton layout="rows" />;
    if (status === 'tooLong') {
      return (
        <EmptyState
          icon="cut"
          tone="warning"
          title={t('search.tooLongTitle')}
          description={t('search.tooLongDescription', QUERY_LIMITS)}
        />
      );
    }
    const needsMoreText = status === 'tooShort' || hasActiveFilter(filters);
    return <RecentSearches hint={needsMoreText ? t('search.tooShort', QUERY_LIMITS) : undefined} onSelect={setText} />;
  }

  return (
    <Screen
      offlineMessage={t('search.offlineBanner')}
      header={
        <>
          <View style={styles.fieldRow}>
            <SearchField
              autoFocus
              placeholder={t('search.placeholder')}
              value={text}
              onChangeText={setText}
              onSubmitEditing={saveRecentSearch}
              style={styles.field}
            />
            <Button variant="text" isCompact label={t('common.cancel')} onPress={navigation.goBack} />
          </View>
          <FilterBar filters={filters} onChange={setFilters} />
        </>
      }
    >
      {renderContent()}
    </Screen>
  );
}
