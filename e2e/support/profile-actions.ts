import type { Page } from '@playwright/test';

import { openTab, pressButton } from './page-actions';

/** Opens the Profile tab, then presses the rows whose titles are given, one screen after another. */
export async function openProfileScreen(page: Page, ...rowTitles: string[]) {
  await openTab(page, 'Profile');
  for (const title of rowTitles) await pressButton(page, new RegExp(`^${title}`));
}
