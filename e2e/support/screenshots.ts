import type { Page } from '@playwright/test';

import { findAccessibilityViolations, findSmallTouchTargets } from './accessibility';
import { expect } from './fixtures';
import { waitForRequests } from './pending-requests';

const ANIMATION_DURATION_MS = 500;
const THEME_CHANGE_DURATION_MS = 250;

export const SMALL_SPANISH_PHONE = { viewport: { width: 320, height: 568 }, locale: 'es-ES' };

/** Saves `screenshots/<theme>/<name>.png` in both themes, and reports the screen's accessibility faults. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await waitForRequests(page);
  expect.soft(await findSmallTouchTargets(page), `Touch targets of ${name}`).toEqual([]);

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
    await page.screenshot({ path: `screenshots/${colorScheme}/${name}.png` });
    expect.soft(await findAccessibilityViolations(page), `Accessibility of ${colorScheme}/${name}`).toEqual([]);
  }
}
