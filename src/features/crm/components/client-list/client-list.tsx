import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { PagedList } from '@/components/paged-list/paged-list';
import { ScreenToolbar } from '@/components/screen/screen';
import { SearchField } from '@/components/search-field/search-field';
import { useSearchField } from '@/components/search-field/use-search-field.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useListClientsInfiniteQuery } from '../../services/clients.service';
import { ClientRow } from '../client-row/client-row';

export function ClientList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const search = useSearchField();
  const query = useListClientsInfiniteQuery({ query: search.query });
  const openClient = useLatestCallback((clientId: string) => navigation.navigate('ClientDetail', { clientId }));

  return (
    <>
      <ScreenToolbar>
        <SearchField placeholder={t('crm.clients.search')} {...search.fieldProps} />
      </ScreenToolbar>
      <PagedList
        key={search.query}
        query={query}
        skeleton="rows"
        emptyState={
          search.query
            ? { icon: 'search', title: t('states.noResultsTitle'), description: t('states.noResultsDescription') }
            : {
                icon: 'people',
                title: t('crm.clients.emptyTitle'),
                description: t('crm.clients.emptyDescription'),
                action: { label: t('crm.clients.add'), onPress: () => navigation.navigate('ClientEditor') },
                secondaryAction: { label: t('crm.import.title'), onPress: () => navigation.navigate('ClientImport') },
              }
        }
        renderItem={({ item }) => <ClientRow client={item} onPress={openClient} />}
      />
    </>
  );
}
