import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/header/header';
import { QueryState } from '@/components/query-state/query-state';
import { Screen } from '@/components/screen/screen';
import { useGetListingQuery } from '@/domains/listings/listings.service';
import { useCurrenciesQuery } from '@/domains/money/currencies.service';
import type { ScreenProps } from '@/navigation/route-params';

import { ListingForm } from '../components/listing-form/listing-form';

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>) {
  const listingId = route.params?.listingId;
  const { t } = useTranslation();
  const currenciesQuery = useCurrenciesQuery();
  const listingQuery = useGetListingQuery(listingId ?? skipToken);
  const { currentData: currencies } = currenciesQuery;
  const { currentData: listing } = listingQuery;
  const title = t(listingId ? 'market.editOffer' : 'market.newOffer');

  if (currencies && (listing || !listingId)) {
    return <ListingForm title={title} currencies={currencies} listing={listing} />;
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryState<unknown> query={currencies ? listingQuery : currenciesQuery} skeleton="cards">
        {() => null}
      </QueryState>
    </Screen>
  );
}
