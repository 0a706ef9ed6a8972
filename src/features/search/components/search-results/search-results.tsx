import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { AppText } from '@/components/app-text/app-text';
import { EmptyState, type EmptyStateProps } from '@/components/empty-state/empty-state';
import { PagedList } from '@/components/paged-list/paged-list';
import { useSearchMessagesInfiniteQuery } from '@/domains/search/search.service';
import { useIsAwaitingConnection } from '@/domains/search/use-is-awaiting-connection.hook';
import { flattenPages } from '@/infrastructure/api/pagination';
import { useThemedStyles } from '@/styles/theme.context';

import { createSearchResultsStyles } from './search-results.styles';
import { createSearchParams, hasActiveFilter, type SearchFilters } from '../../services/search-filters';
import { ChatResultRow, MessageResultRow } from '../result-rows/result-rows';

interface SearchResultsProps {
  query: string;
  filters: SearchFilters;
  onClearFilters: () => void;
  onOpenResult: (chatId: string, sequence?: number) => void;
}

function ResultsHeading({ title }: { title: string }) {
  const styles = useThemedStyles(createSearchResultsStyles);

  return (
    <AppText role="heading" variant="secondary" weight="semibold" color="mutedText" style={styles.heading}>
      {title}
    </AppText>
  );
}

export function SearchResults({ query, filters, onClearFilters, onOpenResult }: SearchResultsProps) {
  const styles = useThemedStyles(createSearchResultsStyles);
  const { t } = useTranslation();
  const params = createSearchParams(query, filters);
  const request = useSearchMessagesInfiniteQuery(params);
  const isAwaitingConnection = useIsAwaitingConnection(request);
  const openResult = useLatestCallback(onOpenResult);

  if (isAwaitingConnection) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('search.offlineTitle')}
        description={t('search.offlineDescription')}
      />
    );
  }

  // The previous query's results stay while the next ones load, so that typing does not flash a skeleton.
  const showsPreviousResults = request.isFetching && flattenPages(request.data).length > 0;
  const data = showsPreviousResults ? request.data : request.currentData;
  const chats = data?.pages[0]?.chats ?? [];
  const hasMessages = flattenPages(data).length > 0;

  const emptyState: EmptyStateProps = {
    icon: 'search',
    tone: 'neutral',
    title: t(chats.length > 0 ? 'search.results.noMessagesTitle' : 'states.noResultsTitle'),
    description: t(hasActiveFilter(filters) ? 'search.results.filteredDescription' : 'states.noResultsDescription'),
    action: hasActiveFilter(filters) ? { label: t('search.results.clearFilters'), onPress: onClearFilters } : undefined,
  };

  const header = (
    <>
      {chats.length > 0 && (
        <View style={styles.chats}>
          <ResultsHeading title={t('search.results.chats')} />
          {chats.map((result) => (
            <ChatResultRow key={result.chat.id} result={result} onPress={() => openResult(result.chat.id)} />
          ))}
        </View>
      )}
      {hasMessages && <ResultsHeading title={t('search.results.messages')} />}
    </>
  );

  return (
    <PagedList
      // A new search starts at the top.
      key={JSON.stringify(params)}
      testID="search-results"
      query={{ ...request, currentData: data }}
      skeleton="rows"
      emptyState={emptyState}
      ListHeaderComponent={hasMessages || chats.length > 0 ? header : undefined}
      renderItem={({ item }) => <MessageResultRow result={item} onOpen={openResult} />}
    />
  );
}
