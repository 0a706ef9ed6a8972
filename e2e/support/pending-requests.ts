import type { Page, Request } from '@playwright/test';

const POLL_INTERVAL_MS = 300;
const MAX_WAIT_MS = 5000;

const pendingRequests = new WeakMap<Page, Set<Request>>();

export function trackRequests(page: Page) {
  const requests = new Set<Request>();
  pendingRequests.set(page, requests);
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
}

/** Leaves the matching requests unanswered, to show a loading state. `waitForRequests` skips them. */
export async function holdRequests(page: Page, urlPattern: string | RegExp) {
  await page.route(urlPattern, (route) => pendingRequests.get(page)?.delete(route.request()));
}

/** Waits for the page's data and images, for at most `MAX_WAIT_MS`. */
export async function waitForRequests(page: Page) {
  const deadline = Date.now() + MAX_WAIT_MS;
  while (pendingRequests.get(page)?.size && Date.now() < deadline) await page.waitForTimeout(POLL_INTERVAL_MS);
}
