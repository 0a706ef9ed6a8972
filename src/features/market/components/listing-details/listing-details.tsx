import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { RowGroup } from '@/components/card/card';
import { ListRow } from '@/components/list-row/list-row';
import { Notice } from '@/components/notice/notice';
import { ScreenScrollView } from '@/components/screen/screen';
import { StatusLabel } from '@/components/status-label/status-label';
import { getSellerName } from '@/domains/listings/listing-text';
import { useGetStorefrontQuery } from '@/domains/listings/listings.service';
import { AmountText } from '@/domains/money/components/amount-text/amount-text';
import { useFormatMoney } from '@/domains/money/use-format-money.hook';
import { UserAvatar } from '@/domains/users/components/user-avatar/user-avatar';
import type { Listing } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createListingDetailsStyles } from './listing-details.styles';
import { describeStorefront } from '../../services/storefront-text';
import { ListingGallery } from '../listing-gallery/listing-gallery';

export function ListingDetails({ listing }: { listing: Listing }) {
  const styles = useThemedStyles(createListingDetailsStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  const { seller } = listing;
  const { currentData: storefront } = useGetStorefrontQuery(seller.id);

  return (
    <ScreenScrollView>
      {listing.isHidden && <Notice tone="danger" icon="alert-circle-outline" message={t('market.hiddenNotice')} />}
      {!listing.isHidden && !listing.active && (
        <Notice tone="warning" icon="eye-off-outline" message={t('market.inactiveNotice')} />
      )}
      <ListingGallery key={listing.imageKeys.join()} listing={listing} />
      <View style={styles.summary}>
        <StatusLabel icon="pricetag" tone="primary" label={t(`market.categories.${listing.category}`)} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {listing.title}
        </AppText>
        <View style={styles.priceRow}>
          <AmountText variant="heading" color="primary">
            {formatMoney(listing.priceMinor, listing.currency)}
          </AmountText>
          {listing.unit !== '' && (
            <AppText variant="secondary" color="mutedText">
              {t('market.perUnit', { unit: listing.unit })}
            </AppText>
          )}
        </View>
      </View>
      {listing.description !== '' && (
        <AppText selectable color="mutedText" style={styles.description}>
          {listing.description}
        </AppText>
      )}
      <RowGroup>
        <ListRow
          title={getSellerName(seller)}
          subtitle={describeStorefront(seller, storefront?.listingCount)}
          leading={<UserAvatar user={seller} />}
          onPress={() => navigation.navigate('Storefront', { sellerId: seller.id })}
        />
      </RowGroup>
    </ScreenScrollView>
  );
}
