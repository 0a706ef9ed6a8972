import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page | Locator, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens below the top one stay in the DOM, so a text lookup must skip hidden elements. */
export function getText(page: Page | Locator, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getField(page: Page | Locator, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressButton(page: Page | Locator, name: string | RegExp) {
  await getButton(page, name).click();
}

/** Presses a button of the open bottom sheet. */
export async function pressSheetButton(page: Page, name: string | RegExp) {
  await pressButton(page.getByRole('dialog'), name);
}

export async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function openTab(page: Page, name: string) {
  await page
    .getByRole('tab', { name: new RegExp(`^${name}`) })
    .last()
    .click();
}

export async function enterCode(page: Page, code: string) {
  await getField(page, 'Code digit').first().fill(code);
}

export async function longPress(locator: Locator) {
  await locator.click({ delay: 700 });
}

/** Runs `openPicker` and answers the file picker that it opens. */
export async function chooseFiles(
  page: Page,
  openPicker: () => Promise<void>,
  ...files: { name: string; mimeType: string; buffer: Buffer }[]
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(files);
}

export async function setAppVisibility(page: Page, visibilityState: 'visible' | 'hidden') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
