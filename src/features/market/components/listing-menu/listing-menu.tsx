import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/action-sheet/action-sheet';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { IconButton } from '@/components/icon-button/icon-button';
import { useToast } from '@/components/toast/toast-provider';
import { useDeleteListingMutation, useUpdateListingMutation } from '@/domains/listings/listings.service';
import type { Listing } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

export function ListingMenu({ listing, isOwn }: { listing: Listing; isOwn: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [updateListing] = useUpdateListingMutation();
  const [deleteListing] = useDeleteListingMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'deletion'>();

  const activation = useAsyncAction(
    () => updateListing({ listingId: listing.id, active: !listing.active }).unwrap(),
    toast.showError,
  );

  async function confirmDeletion() {
    await deleteListing(listing.id).unwrap();
    navigation.goBack();
    toast.showSuccess(t('market.offerDeleted'));
  }

  const sellerActions: SheetAction[] = [
    listing.active
      ? { label: t('market.deactivate'), icon: 'eye-off-outline', onPress: activation.run }
      : { label: t('market.activate'), icon: 'eye-outline', onPress: activation.run },
    {
      label: t('market.deleteOffer'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('deletion'),
    },
  ];
  const buyerActions: SheetAction[] = [
    {
      label: t('market.openStorefront'),
      icon: 'storefront-outline',
      onPress: () => navigation.navigate('Storefront', { sellerId: listing.seller.id }),
    },
    {
      label: t('market.reportOffer'),
      icon: 'flag-outline',
      isDestructive: true,
      onPress: () => navigation.navigate('Report', { targetType: 'listing', targetId: listing.id }),
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={listing.title}
        actions={isOwn ? sellerActions : buyerActions}
        onClose={() => setOpenSheet(undefined)}
      />
      <ConfirmSheet
        isOpen={openSheet === 'deletion'}
        title={t('market.deleteTitle')}
        description={t('market.deleteDescription', { title: listing.title })}
        confirmLabel={t('market.deleteOffer')}
        onConfirm={confirmDeletion}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  );
}
