import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { StackHeader } from '@/components/header/header';
import { QueryState } from '@/components/query-state/query-state';
import { Screen, ScreenFooter } from '@/components/screen/screen';
import { useGetListingQuery } from '@/domains/listings/listings.service';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import type { ScreenProps } from '@/navigation/route-params';

import { BuyerFooter } from '../components/buyer-footer/buyer-footer';
import { ListingDetails } from '../components/listing-details/listing-details';
import { ListingMenu } from '../components/listing-menu/listing-menu';

export function ListingDetailScreen({ route, navigation }: ScreenProps<'ListingDetail'>) {
  const { listingId, reorderQuantity } = route.params;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const listingQuery = useGetListingQuery(listingId);
  const listing = hasErrorCode(listingQuery.error, 'not_found') ? undefined : listingQuery.currentData;
  const isOwn = listing?.seller.id === user.id;

  const sellerFooter = (
    <ScreenFooter
      primaryAction={
        <Button
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ListingEditor', { listingId })}
        />
      }
    />
  );

  return (
    <Screen
      header={
        <StackHeader title={t('market.offer')} actions={listing && <ListingMenu listing={listing} isOwn={isOwn} />} />
      }
      footer={isOwn ? sellerFooter : listing && <BuyerFooter listing={listing} reorderQuantity={reorderQuantity} />}
    >
      <QueryState query={listingQuery} skeleton="cards">
        {(loadedListing) => <ListingDetails listing={loadedListing} />}
      </QueryState>
    </Screen>
  );
}
