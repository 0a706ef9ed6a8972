import { z } from 'zod';

import { LISTING_CATEGORIES } from '@/domains/listings/listing-categories';
import { createMoneyInput, createMoneySchema } from '@/domains/money/money-schema';
import type { Currency, Listing } from '@/infrastructure/api/generated/schema';
import { createTextSchema } from '@/infrastructure/forms/field-schemas';
import { i18n } from '@/infrastructure/i18n/i18n';

export const MAX_PHOTO_COUNT = 5;

export function createListingSchema(currencies: Currency[]) {
  return z
    .object({
      title: createTextSchema({ minLength: 3, maxLength: 120 }),
      description: createTextSchema({ maxLength: 4000 }),
      price: createMoneySchema(currencies),
      unit: createTextSchema({ maxLength: 20 }),
      category: z.string().pipe(z.enum(LISTING_CATEGORIES, { error: () => i18n.t('market.editor.categoryError') })),
      active: z.boolean(),
    })
    .transform(({ price, ...fields }) => ({ ...fields, priceMinor: price.amountMinor, currency: price.currency }));
}

export function createListingInput(currencies: Currency[], listing: Listing | undefined) {
  return {
    title: listing?.title ?? '',
    description: listing?.description ?? '',
    price: createMoneyInput(currencies, listing && { amountMinor: listing.priceMinor, currency: listing.currency }),
    unit: listing?.unit ?? '',
    category: listing?.category ?? '',
    active: listing?.active ?? true,
  };
}
