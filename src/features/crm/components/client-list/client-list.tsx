import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/paged-list/paged-list';
import { ScreenToolbar } from '@/components/screen/screen';
import { SearchField } from '@/components/search-field/search-field';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useSearchQuery } from '../../hooks/use-search-query.hook';
import { useListClientsInfiniteQuery } from '../../services/clients.service';
import { ClientRow } from '../client-row/client-row';

export function ClientList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const search = useSearchQuery();
  const query = useListClientsInfiniteQuery({ query: search.query });

  return (
    <>
      <ScreenToolbar>
        <SearchField placeholder={t('crm.clients.search')} {...search.fieldProps} />
      </ScreenToolbar>
      <PagedList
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
              }
        }
        renderItem={({ item }) => (
          <ClientRow client={item} onPress={() => navigation.navigate('ClientDetail', { clientId: item.id })} />
        )}
      />
    </>
  );
}
