import { ANA, DANIEL } from './support/account';
import { attachFile, openChat, sendText } from './support/chat-actions';
import { getColumn, openCrmSection } from './support/crm';
import { signOnScreen } from './support/documents';
import { expect, test } from './support/fixtures';
import { confirmOrderAction, fillListingEditor, startOrder } from './support/market';
import { getButton, getField, getText, openTab, pressButton, pressSheetButton } from './support/page-actions';
import { createPdfFile } from './support/sample-files';

test('a listing leads to a chat, an order, a client, a signed contract and a won deal', async ({
  createAccount,
  openApp,
  inbox,
}) => {
  test.slow();
  const seller = await createAccount(ANA);
  const sellerPage = await openApp(seller);
  const buyerPage = await openApp(await createAccount(DANIEL));

  await test.step('the seller publishes a listing', async () => {
    await openTab(sellerPage, 'Market');
    await pressButton(sellerPage, 'Publish an offer');
    await fillListingEditor(sellerPage, { title: 'House espresso', price: '18.50', category: 'Food and drink' });
    await pressButton(sellerPage, 'Publish');
    await getButton(sellerPage, 'Edit').waitFor();
    await pressButton(sellerPage, 'Back');
  });

  await test.step('the buyer asks about it', async () => {
    await openTab(buyerPage, 'Market');
    await pressButton(buyerPage, /House espresso/);
    await pressButton(buyerPage, 'Message seller');
    await sendText(buyerPage, 'Can you do 40 bags a month?');
    await openTab(sellerPage, 'Chats');
    await openChat(sellerPage, DANIEL.displayName);
    await sendText(sellerPage, 'Yes, we can.');
    await expect(getText(buyerPage, 'Yes, we can.')).toBeVisible();
  });

  await test.step('the buyer orders and the seller accepts', async () => {
    await pressButton(buyerPage, 'View offer');
    await startOrder(buyerPage, 40);
    await pressSheetButton(buyerPage, 'Place order');
    await pressButton(sellerPage, 'View order');
    await confirmOrderAction(sellerPage, 'Accept order');
    await expect(getText(buyerPage, 'Accepted by Ana')).toBeVisible();
  });

  await test.step('the buyer is a client, with the order', async () => {
    await pressButton(sellerPage, /Open client card/);
    await expect(getButton(sellerPage, /Order 1001 · Sold/)).toBeVisible();
    await pressButton(sellerPage, 'Back');
  });

  await test.step('the seller starts a deal from the order', async () => {
    await pressButton(sellerPage, 'Start a deal');
    await expect(getField(sellerPage, 'Amount')).toHaveValue('740.00');
    await pressButton(sellerPage, 'Save');
    await getButton(sellerPage, 'Attach a document').waitFor();
    await pressButton(sellerPage, 'Back');
  });

  await test.step('the buyer signs the contract', async () => {
    await pressButton(sellerPage, 'Message Daniel');
    await attachFile(sellerPage, createPdfFile('Supply agreement'));
    await pressButton(sellerPage, 'Send');
    await pressButton(sellerPage, 'Request signature');
    await pressButton(sellerPage, 'Send for signing');
    await pressButton(buyerPage, 'Message Ana');
    await pressButton(buyerPage, 'Review and sign');
    await signOnScreen(buyerPage, inbox, DANIEL.email);
    await expect(getText(buyerPage, 'Signed by everyone')).toBeVisible();
  });

  await test.step('the seller attaches the contract and wins the deal', async () => {
    const page = await openApp(seller);
    await openCrmSection(page, 'Deals');
    await pressButton(page, /^House espresso/);
    await pressButton(page, 'Attach a document');
    await pressSheetButton(page, /Supply agreement/);
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await expect(getButton(page, /Supply agreement.*Completed/)).toBeVisible();

    await pressButton(page, 'Move to');
    await pressSheetButton(page, 'Won');
    await pressButton(page, 'Back');
    await expect(getColumn(page, 'Won')).toContainText(/House espresso.*\$740\.00/s);
  });
});
