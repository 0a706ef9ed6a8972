import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { ScreenFooter } from '@/components/screen/screen';
import { useToast } from '@/components/toast/toast-provider';
import { useOpenSellerChatMutation } from '@/domains/listings/listings.service';
import type { Listing } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { OrderSheet } from '../order-sheet/order-sheet';

export function BuyerFooter({ listing, reorderQuantity }: { listing: Listing; reorderQuantity?: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [openSellerChat] = useOpenSellerChatMutation();
  const [isOrderSheetOpen, setIsOrderSheetOpen] = useState(reorderQuantity !== undefined);

  const chatOpening = useAsyncAction(async () => {
    const { chatId } = await openSellerChat(listing.id).unwrap();
    navigation.navigate('Conversation', { chatId });
  }, toast.showError);

  return (
    <>
      <ScreenFooter
        secondaryAction={
          <Button
            variant="secondary"
            label={t('market.messageSeller')}
            isLoading={chatOpening.isRunning}
            onPress={chatOpening.run}
          />
        }
        primaryAction={<Button label={t('orders.orderAction')} onPress={() => setIsOrderSheetOpen(true)} />}
      />
      <OrderSheet
        listing={listing}
        initialQuantity={reorderQuantity ?? 1}
        isOpen={isOrderSheetOpen}
        onClose={() => setIsOrderSheetOpen(false)}
        onOrderPlaced={(order) => navigation.navigate('OrderDetail', { orderId: order.id })}
      />
    </>
  );
}
