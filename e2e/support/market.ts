import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Account } from './account';
import { getButton, getField, pressButton, pressSheetButton } from './page-actions';

interface Listing {
  id: string;
  priceMinor: number;
  currency: string;
}

export function createListing(seller: Account, fields: object = {}): Promise<Listing> {
  const defaults = { title: 'House espresso, 1 kg', priceMinor: 1850, currency: 'USD', unit: 'bag', category: 'food' };
  return seller.request('POST', '/listings', { clientKey: randomUUID(), ...defaults, ...fields });
}

export function createOrder(buyer: Account, listing: Listing, fields: object = {}): Promise<{ id: string }> {
  const expectedPrice = { expectedPriceMinor: listing.priceMinor, expectedCurrency: listing.currency };
  const body = { clientKey: randomUUID(), listingId: listing.id, quantity: 2, ...expectedPrice, ...fields };
  return buyer.request('POST', '/orders', body);
}

export async function advanceOrder(account: Account, order: { id: string }, ...actions: string[]) {
  for (const action of actions) await account.request('POST', `/orders/${order.id}/${action}`);
}

export async function fillListingEditor(page: Page, fields: { title: string; price: string; category: string }) {
  await getField(page, 'Title').fill(fields.title);
  await page.getByRole('combobox', { name: 'Category' }).selectOption({ label: fields.category });
  await getField(page, 'Price').fill(fields.price);
}

/** Opens the order sheet of the listing on screen, and enters the quantity. */
export async function startOrder(page: Page, quantity: number) {
  await pressButton(page, 'Order');
  await getField(page, 'Quantity').fill(String(quantity));
}

/** Presses an action of the order on screen, and confirms it. */
export async function confirmOrderAction(page: Page, label: string) {
  await pressButton(page, label);
  await pressSheetButton(page, label);
  await getButton(page, label).first().waitFor({ state: 'hidden' });
}
