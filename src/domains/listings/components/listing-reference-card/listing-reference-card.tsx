import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { appendUnit } from '@/domains/listings/listing-text';
import { useGetListingQuery } from '@/domains/listings/listings.service';
import { useFormatMoney } from '@/domains/money/use-format-money.hook';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import type { MessageReference } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { CoverRow } from '../cover-row/cover-row';

/** The content of a message that refers to a listing. The bubble supplies the frame, the padding and the gap. */
export function ListingReferenceCard({ reference }: { reference: MessageReference }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  const { currentData: listing, error } = useGetListingQuery(reference.id);

  if (hasErrorCode(error, 'not_found')) {
    return <CoverRow imageKey={null} category="other" title={reference.title} subtitle={t('states.notFoundTitle')} />;
  }

  return (
    <>
      <CoverRow
        imageKey={listing?.imageKeys[0]}
        category={listing?.category ?? 'other'}
        title={listing?.title ?? reference.title}
        subtitle={
          listing ? appendUnit(formatMoney(listing.priceMinor, listing.currency), listing.unit) : t('market.offer')
        }
      />
      <Button
        isCompact
        variant="secondary"
        label={t('market.viewOffer')}
        onPress={() => navigation.navigate('ListingDetail', { listingId: reference.id })}
      />
    </>
  );
}
