import type { Page } from '@playwright/test';

import { holdRequests, waitForRequests } from './pending-requests';
import { captureScreen } from './screenshots';

/** Answers the matching requests with a server error. */
export async function failRequests(page: Page, urlPattern: string | RegExp) {
  const response = { status: 500, headers: { 'Access-Control-Allow-Origin': '*' } };
  await page.route(urlPattern, (route) => route.fulfill(response));
}

const REQUEST_STATES = {
  loading: holdRequests,
  error: failRequests,
  offline: (page: Page) => page.context().setOffline(true),
};

interface RequestStatesOptions {
  /** Matches the API requests that the screen waits for. */
  urlPattern: RegExp;
  /** Returns a new phone, one step before the screen. */
  openPreviousScreen: () => Promise<Page>;
  openScreen: (page: Page) => Promise<unknown>;
}

/** Captures `<name>-loading`, `<name>-error` and `<name>-offline`, each on a phone that has not cached the screen. */
export async function captureRequestStates(
  name: string,
  { urlPattern, openPreviousScreen, openScreen }: RequestStatesOptions,
) {
  for (const [stateName, enterState] of Object.entries(REQUEST_STATES)) {
    const page = await openPreviousScreen();
    await page.getByRole('button').first().waitFor();
    await waitForRequests(page);
    await enterState(page, urlPattern);
    await openScreen(page);
    await captureScreen(page, `${name}-${stateName}`);
    await page.close();
  }
}
