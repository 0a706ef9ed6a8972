import type { Page } from '@playwright/test';

import { type Account, ANA, DANIEL, LUCA, MAYA, NINA, type Person, TOM } from './account';
import { createGroup } from './chat-actions';
import { pressButton } from './page-actions';
import type { ServerStack } from './server-stack';

export function getSearchField(page: Page, name = 'Search messages') {
  return page.getByRole('searchbox', { name });
}

export function getMessageResults(page: Page) {
  return page.getByTestId('message-result').filter({ visible: true });
}

export async function startSearch(page: Page, query: string, fieldName = 'Search messages') {
  await pressButton(page, fieldName);
  await getSearchField(page, fieldName).fill(query);
}

export async function chooseOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name }).click();
  await page.getByRole('radiogroup').waitFor({ state: 'detached' });
}

export async function chooseFilter(page: Page, chipName: string, optionName: string | RegExp) {
  await pressButton(page, chipName);
  await chooseOption(page, optionName);
}

/** Gives Ana a group and five direct chats. Seven of their messages contain "inv". */
export async function createSearchHistory(server: ServerStack, createAccount: (person: Person) => Promise<Account>) {
  const [ana, maya, tom, nina, luca, daniel] = await Promise.all(
    [ANA, MAYA, TOM, NINA, LUCA, DANIEL].map(createAccount),
  );
  const groupId = await createGroup(ana, tom, nina);
  const file = await tom.upload('invoice-42.pdf', Buffer.from('%PDF-1.7'));

  const history = [
    { daysAgo: 50, sender: ana, peer: luca, message: 'The last invoice is paid, thank you' },
    { daysAgo: 40, sender: nina, peer: nina, message: 'Could you invite Luca to the tasting at the harbor?' },
    { daysAgo: 12, sender: daniel, peer: daniel, message: 'We count inventory on Mondays, so Tuesday is better' },
    {
      daysAgo: 9,
      sender: ana,
      peer: maya,
      message: 'Good morning Maya, our accountant tells me that we sent INV-2027-0042 this morning, due in 30 days',
    },
    { daysAgo: 4, sender: maya, peer: maya, message: 'Upload it at https://northwind.example/invoices please' },
    { daysAgo: 2, sender: tom, peer: tom, message: { attachmentId: file.id } },
    { daysAgo: 0, sender: tom, message: 'Please put the PO number on the invoice so accounts can match it' },
  ];
  const ages = [];
  for (const { daysAgo, sender, peer, message } of history) {
    const [{ id }] = await sender.sendMessages(peer ? await ana.openChatWith(peer) : groupId, message);
    ages.push(`${id}=${daysAgo}`);
  }
  await server.runManagementCommand('backdate_messages', ...ages);
  return { ana, maya };
}
