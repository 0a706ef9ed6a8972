import {
  type BrowserContext,
  type BrowserContextOptions,
  type ConsoleMessage,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';

import { Account, type Person } from './account';
import { Inbox } from './inbox';
import { trackRequests } from './pending-requests';
import { type ServerStack, startServerStack } from './server-stack';

interface OpenAppOptions extends BrowserContextOptions {
  /** A deep link path, such as "chats/<id>". */
  path?: string;
}

interface TestFixtures {
  inbox: Inbox;
  /** Signs the person in through the API, on a new device. */
  createAccount: (person: Person) => Promise<Account>;
  /** Opens the app on a phone of its own, signed in as `account` if one is given. */
  openApp: (account?: Account, options?: OpenAppOptions) => Promise<Page>;
}

// react-native-web calls onLayout from a timer, even after the row has unmounted, and FlashList then throws this.
const LATE_LAYOUT_ERROR = 'index out of bounds, not enough layouts';

/** The browser's own reports, such as a failed request, have no arguments. */
function isConsoleErrorOrWarning(message: ConsoleMessage) {
  return ['error', 'warning'].includes(message.type()) && message.args().length > 0;
}

function storeInitialValues(values: Record<string, string>) {
  if (window !== window.top || location.href === 'about:blank' || sessionStorage.getItem('apiUrl')) return;
  Object.entries(values).forEach(([key, value]) => sessionStorage.setItem(key, value));
}

export const test = baseTest.extend<TestFixtures, { server: ServerStack }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const server = await startServerStack();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  inbox: [
    async ({ server }, use) => {
      await server.reset();
      await use(new Inbox(server.inboxUrl));
    },
    { auto: true },
  ],

  createAccount: ({ server, inbox }, use) => use((person) => new Account(server.apiUrl, person).signIn(inbox)),

  openApp: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async (account, { path = '', ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await context.addInitScript(storeInitialValues, {
        apiUrl: server.apiUrl,
        ...(account && {
          hasSession: 'true',
          sessionTokens: JSON.stringify({ ...account.tokens, receivedAt: Date.now() }),
        }),
      });
      const page = await context.newPage();
      trackRequests(page);
      page.on('pageerror', (error) => pageErrors.push(error.message));
      page.on('console', (message) => isConsoleErrorOrWarning(message) && pageErrors.push(message.text()));
      await page.goto(`${server.appUrl}/${path}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors.filter((message) => message !== LATE_LAYOUT_ERROR)).toEqual([]);
  },
});

export { expect };
