import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_AMOUNT_MINOR } from '@/domains/money/parse-amount';
import { createDeal } from '@/testing/crm-factories';
import { installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { DealEditorScreen } from './deal-editor.screen';

describe('with an order total above the limit of a deal', () => {
  beforeEach(async () => {
    const { client } = createDeal();
    installFakeApi({
      'GET /currencies': [{ code: 'USD', minorDigitCount: 2 }],
      'POST /clients/participant': client,
      'GET /clients/maya': client,
    });
    const params = { userId: 'buyer', title: 'Turbines', amountMinor: 999 * MAX_AMOUNT_MINOR, currency: 'USD' };
    renderScreen(DealEditorScreen, await createSignedInApp(), params);
    await screen.findByDisplayValue('Turbines');
  });

  test('the amount field holds the exact total', () => {
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9990000000000.00');
  });

  test('saving shows the limit at the amount field', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('The most you can enter is $10,000,000,000.00.')).toBeOnTheScreen();
  });
});
