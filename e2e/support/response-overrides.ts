import type { Page } from '@playwright/test';

import type { Account } from './account';

/** Answers `GET path` with the account's current response plus `changes`, for a state that is brief or needs another server. */
export async function overrideResponse(page: Page, account: Account, path: string, changes: object) {
  const json = { ...(await account.request('GET', path)), ...changes };
  await page.route(`**${path}`, (route) =>
    route.request().isNavigationRequest()
      ? route.fallback()
      : route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}
