import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/chip/chip';
import type { EmptyStateProps } from '@/components/empty-state/empty-state';
import { TabHeader } from '@/components/header/header';
import type { IconName } from '@/components/icon/icon';
import { IconButton } from '@/components/icon-button/icon-button';
import { PagedList } from '@/components/paged-list/paged-list';
import { Screen, ScreenToolbar } from '@/components/screen/screen';
import { SearchField } from '@/components/search-field/search-field';
import { useSearchField } from '@/components/search-field/use-search-field.hook';
import { useToast } from '@/components/toast/toast-provider';
import {
  type DocumentListQuery,
  useDocumentsBadgeCount,
  useListDocumentsInfiniteQuery,
} from '@/domains/documents/documents.service';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { DocumentListCard } from '../components/document-list-card/document-list-card';
import { pickPdf } from '../services/pick-pdf';

type DocumentFilter = NonNullable<DocumentListQuery['filter']>;

const FILTERS: DocumentFilter[] = ['all', 'to_sign', 'waiting', 'completed', 'declined', 'draft', 'cancelled'];

const EMPTY_STATE_ICONS: Record<DocumentFilter, IconName> = {
  all: 'document-text',
  to_sign: 'checkmark-done',
  waiting: 'time',
  completed: 'ribbon',
  declined: 'close-circle',
  draft: 'pencil',
  cancelled: 'ban',
};

export function DocumentListScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showError } = useToast();
  const [filter, setFilter] = useState<DocumentFilter>('all');
  const { query: search, fieldProps } = useSearchField();
  const query = useListDocumentsInfiniteQuery({ filter, search });
  const toSignCount = useDocumentsBadgeCount();

  const upload = useAsyncAction(async () => {
    const file = await pickPdf();
    if (file) navigation.navigate('NewDocument', { file });
  }, showError);

  function getFilterLabel(value: DocumentFilter): string {
    const label = t(`documents.filters.${value}`);
    return value === 'to_sign' && toSignCount > 0 ? `${label} · ${toSignCount}` : label;
  }

  const showAllAction =
    filter === 'all' ? undefined : { label: t('documents.showAll'), onPress: () => setFilter('all') };
  const emptyState: EmptyStateProps = search
    ? {
        icon: 'search',
        title: t('states.noResultsTitle'),
        description: t('states.noResultsDescription'),
        action: showAllAction && { ...showAllAction, label: t('documents.searchAll') },
      }
    : {
        icon: EMPTY_STATE_ICONS[filter],
        title: t(`documents.empty.${filter}.title`),
        description: t(`documents.empty.${filter}.description`),
        action: showAllAction ?? { label: t('documents.upload.choose'), onPress: upload.run },
      };

  return (
    <Screen
      background="grouped"
      header={
        <TabHeader
          title={t('documents.title')}
          subtitle={toSignCount > 0 ? t('documents.toSignCount', { count: toSignCount }) : t('documents.subtitle')}
          actions={
            <>
              <IconButton
                variant="tinted"
                icon="shield-checkmark-outline"
                label={t('documents.verify')}
                onPress={() => navigation.navigate('VerifyDocument')}
              />
              <IconButton variant="filled" icon="add" label={t('documents.upload.action')} onPress={upload.run} />
            </>
          }
        />
      }
    >
      <ScreenToolbar>
        <SearchField placeholder={t('documents.searchPlaceholder')} {...fieldProps} />
      </ScreenToolbar>
      <FilterChips
        options={FILTERS.map((value) => ({ value, label: getFilterLabel(value) }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        query={query}
        skeleton="cards"
        emptyState={emptyState}
        renderItem={({ item }) => <DocumentListCard document={item} />}
      />
    </Screen>
  );
}
