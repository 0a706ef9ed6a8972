import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { EditorLoader } from '@/components/editor-loader/editor-loader';
import { useGetListingQuery } from '@/domains/listings/listings.service';
import { useCurrenciesQuery } from '@/domains/money/currencies.service';
import type { Listing } from '@/infrastructure/api/generated/schema';
import type { ScreenProps } from '@/navigation/route-params';

import { ListingForm } from '../components/listing-form/listing-form';

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>) {
  const listingId = route.params?.listingId;
  const { t } = useTranslation();
  const currenciesQuery = useCurrenciesQuery();
  const listingQuery = useGetListingQuery(listingId ?? skipToken);
  const title = t(listingId ? 'market.editOffer' : 'market.newOffer');

  function renderForm(listing?: Listing) {
    return (
      <EditorLoader title={title} query={currenciesQuery} background="plain">
        {(currencies) => <ListingForm title={title} currencies={currencies} listing={listing} />}
      </EditorLoader>
    );
  }

  if (!listingId) return renderForm();
  return (
    <EditorLoader title={title} query={listingQuery} background="plain">
      {renderForm}
    </EditorLoader>
  );
}
