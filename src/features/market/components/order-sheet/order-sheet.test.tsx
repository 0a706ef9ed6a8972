import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { OrderSheet } from './order-sheet';

const LISTING = {
  id: 'espresso',
  title: 'House espresso',
  priceMinor: 1850,
  currency: 'USD',
  unit: 'bag',
  category: 'food',
  imageKeys: [],
};

/** Renders the sheet with a server that answers no order, and returns a function that lists the sent orders. */
async function renderOrderSheet() {
  const requests = installFakeApi({ 'GET /currencies': [{ code: 'USD', minorDigitCount: 2 }] });
  renderScreen(
    () => <OrderSheet listing={LISTING} initialQuantity={2} isOpen onClose={jest.fn()} onOrderPlaced={jest.fn()} />,
    await createSignedInApp(),
  );
  await screen.findByText('$37.00');
  return () => requests.filter((request) => request.route === 'POST /orders').map((request) => request.body);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('updates the total with the quantity', async () => {
  await renderOrderSheet();

  pressButton('Increase quantity');

  expect(await screen.findByText('$55.50')).toBeOnTheScreen();
});

it('decreases a quantity above the limit to 999', async () => {
  await renderOrderSheet();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Quantity'), '1200'));

  await act(async () => pressButton('Decrease quantity'));

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('999');
});

it.each(['', '0', '1000', '1.5'])('refuses the quantity "%s" without a request', async (quantity) => {
  const getSentOrders = await renderOrderSheet();

  fireEvent.changeText(screen.getByLabelText('Quantity'), quantity);
  pressButton('Place order');

  expect(await screen.findByText('Enter a whole number from 1 to 999.')).toBeOnTheScreen();
  expect(getSentOrders()).toEqual([]);
});

it('sends the price that the buyer saw', async () => {
  const getSentOrders = await renderOrderSheet();

  pressButton('Place order');

  await screen.findByText(/^No connection/);
  await waitFor(() => expect(getSentOrders()).toMatchObject([{ expectedPriceMinor: 1850, expectedCurrency: 'USD' }]));
});
