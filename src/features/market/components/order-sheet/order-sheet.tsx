import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Button } from '@/components/button/button';
import { InlineError } from '@/components/inline-error/inline-error';
import { ScreenFooter } from '@/components/screen/screen';
import { FormTextField } from '@/components/text-field/text-field';
import { CoverRow } from '@/domains/listings/components/cover-row/cover-row';
import { appendUnit } from '@/domains/listings/listing-text';
import { useCurrenciesQuery } from '@/domains/money/currencies.service';
import { useFormatMoney } from '@/domains/money/use-format-money.hook';
import { OrderFootnote } from '@/domains/orders/components/order-footnote/order-footnote';
import { OrderTotal } from '@/domains/orders/components/order-total/order-total';
import { usePlaceOrderMutation } from '@/domains/orders/orders.service';
import type { Listing, Order } from '@/infrastructure/api/generated/schema';
import { playSuccessHaptic } from '@/infrastructure/device/haptics';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';

import { orderSchema, quantitySchema } from '../../services/order-schema';
import { QuantityStepper } from '../quantity-stepper/quantity-stepper';

interface OrderSheetProps {
  listing: Listing;
  initialQuantity: number;
  isOpen: boolean;
  onClose: () => void;
  /** Runs once the sheet has closed. */
  onOrderPlaced: (order: Order) => void;
}

export function OrderSheet({ listing, initialQuantity, isOpen, onClose, onOrderPlaced }: OrderSheetProps) {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { data: currencies } = useCurrenciesQuery();
  const [placeOrder, { data: placedOrder, reset: resetPlacement }] = usePlaceOrderMutation();
  // The key lasts until an order is confirmed, so a retry after a lost response orders nothing twice.
  const [clientKey, setClientKey] = useState(randomUUID);

  const form = useApiForm({
    schema: orderSchema,
    defaultValues: { quantity: String(initialQuantity), note: '' },
    onSubmit: async (values) => {
      const expectedPrice = { expectedPriceMinor: listing.priceMinor, expectedCurrency: listing.currency };
      await placeOrder({ ...values, ...expectedPrice, clientKey, listingId: listing.id }).unwrap();
      playSuccessHaptic();
      onClose();
    },
  });
  const { field: quantityField, fieldState } = useController({ control: form.control, name: 'quantity' });
  const quantity = quantitySchema.safeParse(quantityField.value).data;

  function finishPlacement() {
    if (!placedOrder) return;
    setClientKey(randomUUID());
    resetPlacement();
    form.reset();
    onOrderPlaced(placedOrder);
  }

  const footer = (
    <ScreenFooter
      primaryAction={
        <Button
          label={t('orders.placeOrder')}
          // Without the currency table, the buyer would not see the total.
          isDisabled={!currencies}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <InlineError message={form.errorMessage} />
    </ScreenFooter>
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('orders.sheetTitle')}
      onClose={() => !form.isSubmitting && onClose()}
      onHidden={finishPlacement}
      footer={footer}
    >
      <CoverRow
        imageKey={listing.imageKeys[0]}
        category={listing.category}
        title={listing.title}
        subtitle={appendUnit(formatMoney(listing.priceMinor, listing.currency), listing.unit)}
      />
      <QuantityStepper
        value={quantityField.value}
        onChange={quantityField.onChange}
        errorMessage={fieldState.error?.message}
      />
      {/* The largest total, 999 × 10^12, is a safe integer. */}
      <OrderTotal totalText={quantity ? formatMoney(quantity * listing.priceMinor, listing.currency) : '—'} />
      <OrderFootnote icon="information-circle-outline" text={t('orders.paymentNotice')} />
      <OrderFootnote icon="person-circle-outline" text={t('orders.disclosureNotice')} />
      <FormTextField
        control={form.control}
        name="note"
        label={t('orders.note')}
        placeholder={t('orders.notePlaceholder')}
        multiline
      />
    </BottomSheet>
  );
}
