import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { StackHeader } from '@/components/header/header';
import { QueryState } from '@/components/query-state/query-state';
import { Screen, ScreenFooter } from '@/components/screen/screen';
import { getSellerName } from '@/domains/listings/listing-text';
import { useGetStorefrontQuery, useListListingsInfiniteQuery } from '@/domains/listings/listings.service';
import { UserAvatar } from '@/domains/users/components/user-avatar/user-avatar';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { Storefront } from '@/infrastructure/api/generated/schema';
import type { ScreenProps } from '@/navigation/route-params';
import { useThemedStyles } from '@/styles/theme.context';

import { createStorefrontScreenStyles } from './storefront.screen.styles';
import { ListingGrid } from '../components/listing-grid/listing-grid';
import { describeStorefront } from '../services/storefront-text';

function StorefrontHeading({ storefront }: { storefront: Storefront }) {
  const styles = useThemedStyles(createStorefrontScreenStyles);

  return (
    <View style={styles.heading}>
      <UserAvatar user={storefront.seller} size={60} />
      <View style={styles.names}>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {getSellerName(storefront.seller)}
        </AppText>
        <AppText color="mutedText" numberOfLines={2}>
          {describeStorefront(storefront.seller, storefront.listingCount)}
        </AppText>
      </View>
    </View>
  );
}

export function StorefrontScreen({ route, navigation }: ScreenProps<'Storefront'>) {
  const { sellerId } = route.params;
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === sellerId;
  const storefrontQuery = useGetStorefrontQuery(sellerId);
  const listingsQuery = useListListingsInfiniteQuery({ sellerId });

  return (
    <Screen
      header={<StackHeader title={t(isOwn ? 'market.myStorefront' : 'market.storefront')} />}
      footer={
        isOwn && (
          <ScreenFooter
            primaryAction={
              <Button icon="add" label={t('market.newOffer')} onPress={() => navigation.navigate('ListingEditor')} />
            }
          />
        )
      }
    >
      <QueryState query={storefrontQuery} skeleton="grid">
        {(storefront) => (
          <>
            <StorefrontHeading storefront={storefront} />
            <ListingGrid
              query={listingsQuery}
              emptyState={{
                icon: 'storefront',
                title: t(isOwn ? 'market.emptyOwnStorefrontTitle' : 'market.emptyTitle'),
                description: t(isOwn ? 'market.emptyOwnStorefrontDescription' : 'market.emptyStorefrontDescription'),
              }}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
