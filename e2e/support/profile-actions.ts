import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Account } from './account';
import { openTab, pressButton } from './page-actions';

/** Opens the Profile tab, then presses the rows whose titles are given, one screen after another. */
export async function openProfileScreen(page: Page, ...rowTitles: string[]) {
  await openTab(page, 'Profile');
  for (const title of rowTitles) await pressButton(page, new RegExp(`^${title}`));
}

export function createListing(seller: Account, title: string) {
  const listing = { clientKey: randomUUID(), title, priceMinor: 1850, currency: 'USD', category: 'food' };
  return seller.request('POST', '/listings', listing);
}
