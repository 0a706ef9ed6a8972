import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { IdentifiersScreen } from './identifiers.screen';

const PRIMARY_EMAIL = {
  id: 'primary',
  type: 'email',
  value: 'ana@example.com',
  isPrimary: true,
  isDiscoverable: true,
  verifiedAt: '2027-01-04T10:00:00Z',
};

async function renderIdentifiers(overrides = {}) {
  const list = { identifiers: [PRIMARY_EMAIL], maxEmailCount: 5, maxPhoneNumberCount: 3, isSmsConfigured: true };
  installFakeApi({ 'GET /identifiers': { ...list, ...overrides } });
  renderScreen(IdentifiersScreen, await createSignedInApp());
  await screen.findByText(PRIMARY_EMAIL.value);
}

/** Testing Library gives Android's switch no role. */
function getSwitch() {
  return screen.UNSAFE_getByType(Switch);
}

test('without a gateway the screen says that numbers cannot be confirmed', async () => {
  await renderIdentifiers({ isSmsConfigured: false });

  expect(screen.getByText('Phone numbers can’t be confirmed on this server.')).toBeOnTheScreen();
});

test('at the limit no address can be added', async () => {
  await renderIdentifiers({ maxEmailCount: 1 });

  expect(screen.queryByRole('button', { name: 'Add e-mail' })).toBeNull();
});

test('the primary address offers no removal', async () => {
  await renderIdentifiers();

  expect(screen.queryByRole('button', { name: /^Options for/ })).toBeNull();
});

test('a switch that fails to save returns to its value', async () => {
  await renderIdentifiers();
  installFakeApi({});

  fireEvent(getSwitch(), 'valueChange', false);
  await screen.findAllByText(/No connection/);

  await waitFor(() => expect(getSwitch().props.value).toBe(true));
});
