import { expect, test } from './support/fixtures';
import { getText, pressButton, pressSheetButton } from './support/page-actions';

test('a test login opens the sample business', async ({ openApp, server }) => {
  test.slow();
  await server.runManagementCommand('load_sample_data');
  const page = await openApp();

  await pressButton(page, 'Test logins');
  await pressSheetButton(page, /^Ana Solís/);

  await expect(getText(page, 'Asks you to sign Supply agreement')).toBeVisible();
});
