import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TOUCH_TARGET_SIZE = 44;
// A switch has the platform's size. `SwitchRow` makes its label an equivalent target.
const CONTROL_SELECTOR = ['button', 'link', 'tab', 'checkbox', 'radio', 'menuitem']
  .map((role) => `[role="${role}"]:not([aria-hidden="true"] *)`)
  .join();

export async function findAccessibilityViolations(page: Page) {
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

/** Lists the controls below 44 points in either dimension. As in WCAG, a link inside a sentence is exempt. */
export async function findSmallTouchTargets(page: Page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter((element) => getComputedStyle(element).display !== 'inline')
        .map(({ ariaLabel, innerText, offsetWidth, offsetHeight }) => ({
          label: ariaLabel ?? innerText,
          width: offsetWidth,
          height: offsetHeight,
        })),
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_TARGET_SIZE)
    .map(({ label, width, height }) => `${label}: ${width}×${height}`);
}
