import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { memoizeRow } from '@/components/memoize-row/memoize-row';
import { StatusLabel } from '@/components/status-label/status-label';
import { Touchable } from '@/components/touchable/touchable';
import { ListingCover } from '@/domains/listings/components/listing-cover/listing-cover';
import { getSellerName } from '@/domains/listings/listing-text';
import { AmountText } from '@/domains/money/components/amount-text/amount-text';
import { useFormatMoney } from '@/domains/money/use-format-money.hook';
import type { ListingSummary } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createListingTileStyles } from './listing-tile.styles';

export const ListingTile = memoizeRow(function ListingTile({
  listing,
  showsSeller,
}: {
  listing: ListingSummary;
  showsSeller?: boolean;
}) {
  const styles = useThemedStyles(createListingTileStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  const isUnpublished = listing.isHidden || !listing.active;

  return (
    <Touchable onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })} style={styles.tile}>
      <ListingCover
        imageKey={listing.imageKeys[0]}
        category={listing.category}
        title={listing.title}
        iconSize={56}
        style={[styles.cover, isUnpublished && styles.dimmed]}
      />
      <View style={styles.text}>
        <View style={styles.priceRow}>
          <AmountText variant="title">{formatMoney(listing.priceMinor, listing.currency)}</AmountText>
          {listing.unit !== '' && (
            <AppText variant="caption" color="mutedText" numberOfLines={1}>
              / {listing.unit}
            </AppText>
          )}
        </View>
        <AppText variant="secondary" numberOfLines={2}>
          {listing.title}
        </AppText>
        {showsSeller && (
          <AppText variant="caption" color="mutedText" numberOfLines={1}>
            {getSellerName(listing.seller)}
          </AppText>
        )}
      </View>
      {isUnpublished && (
        <View style={styles.status}>
          <StatusLabel
            icon={listing.isHidden ? 'alert-circle' : 'eye-off'}
            tone={listing.isHidden ? 'danger' : 'warning'}
            label={t(listing.isHidden ? 'market.hidden' : 'market.inactive')}
          />
        </View>
      )}
    </Touchable>
  );
});
