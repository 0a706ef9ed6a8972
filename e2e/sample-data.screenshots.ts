import { openChat } from './support/chat-actions';
import { test } from './support/fixtures';
import { getButton, getText, openTab, pressButton, pressSheetButton } from './support/page-actions';
import { captureScreen } from './support/screenshots';

test('the sample business', async ({ openApp, server }) => {
  test.slow();
  await server.runManagementCommand('load_sample_data');
  const page = await openApp();
  await pressButton(page, 'Test logins');
  await pressSheetButton(page, /^Ana Solís/);
  await getText(page, /^Asks you to sign/).waitFor();
  await captureScreen(page, 'sample-chats');

  await openChat(page, 'Daniel Reyes');
  await captureScreen(page, 'sample-order-chat');
  await pressButton(page, 'Back');
  await openChat(page, 'Maya Okafor');
  await getButton(page, 'Review and sign').waitFor();
  await captureScreen(page, 'sample-conversation');
  await pressButton(page, /^Supply agreement/);
  await captureScreen(page, 'sample-document');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  for (const tab of ['Documents', 'Market', 'Profile', 'CRM']) {
    await openTab(page, tab);
    await captureScreen(page, `sample-${tab.toLowerCase()}`);
  }
  for (const section of ['Deals', 'Tasks']) {
    await openTab(page, section);
    await captureScreen(page, `sample-${section.toLowerCase()}`);
  }
});
