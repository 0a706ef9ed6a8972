import { fireEvent, screen } from '@testing-library/react-native';

import { installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { ListingEditorScreen } from './listing-editor.screen';

const LISTING = {
  id: 'espresso',
  title: 'House espresso',
  description: '',
  priceMinor: 1850,
  currency: 'USD',
  unit: 'bag',
  category: 'food',
  imageKeys: ['cover'],
  active: true,
};

it('omits the photos from a save that did not change them', async () => {
  const requests = installFakeApi({
    'GET /currencies': [{ code: 'USD', minorDigitCount: 2 }],
    'GET /listings/espresso': LISTING,
  });
  renderScreen(ListingEditorScreen, await createSignedInApp(), { listingId: 'espresso' });

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  await screen.findByText(/^No connection/);
  expect(requests.find(({ route }) => route === 'PATCH /listings/espresso').body).not.toHaveProperty('imageKeys');
});
