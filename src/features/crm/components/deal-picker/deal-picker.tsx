import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/paged-list/paged-list';
import { ScreenToolbar } from '@/components/screen/screen';
import { SearchField } from '@/components/search-field/search-field';
import { useSearchField } from '@/components/search-field/use-search-field.hook';
import type { Deal } from '@/infrastructure/api/generated/schema';

import { useListDealsInfiniteQuery } from '../../services/deals.service';
import { DealRow } from '../deal-row/deal-row';

export function DealPicker({ onPick }: { onPick: (deal: Deal) => void }) {
  const { t } = useTranslation();
  const search = useSearchField();
  const query = useListDealsInfiniteQuery({ query: search.query });

  return (
    <>
      <ScreenToolbar>
        <SearchField placeholder={t('crm.deals.search')} {...search.fieldProps} />
      </ScreenToolbar>
      <PagedList
        query={query}
        skeleton="rows"
        emptyState={
          search.query
            ? { icon: 'search', title: t('states.noResultsTitle'), description: t('states.noResultsDescription') }
            : { icon: 'briefcase', title: t('crm.deals.emptyTitle'), description: t('crm.deals.emptyDescription') }
        }
        renderItem={({ item }) => <DealRow deal={item} onPress={() => onPick(item)} />}
      />
    </>
  );
}
