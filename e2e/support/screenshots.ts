import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { waitForRequests } from './pending-requests';

const ANIMATION_DURATION_MS = 500;

/** Saves `screenshots/<theme>/<name>.png`, and reports the screen's serious accessibility violations. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await waitForRequests(page);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });

  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules('scrollable-region-focusable')
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(findings, `Accessibility of ${name}`).toEqual([]);
}
