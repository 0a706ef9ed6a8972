import { type Account, ANA, MAYA } from './account';
import { test as baseTest } from './fixtures';

/** Adds two accounts and the direct chat between them. */
export const test = baseTest.extend<{ ana: Account; maya: Account; chatId: string }>({
  ana: async ({ createAccount }, use) => use(await createAccount(ANA)),
  maya: async ({ createAccount }, use) => use(await createAccount(MAYA)),
  chatId: async ({ ana, maya }, use) => use(await ana.openChatWith(maya)),
});
