import { createUser, CURRENT_USER } from './signed-in-app';

export function createListingSummary(overrides = {}) {
  return {
    id: 'beans',
    seller: createUser(),
    title: 'Espresso beans',
    priceMinor: 1850,
    currency: 'USD',
    unit: 'kg',
    category: 'food',
    imageKeys: [],
    active: true,
    isHidden: false,
    createdAt: '2027-01-06T09:00:00Z',
    ...overrides,
  };
}

export function createOrder(overrides = {}) {
  return {
    id: 'order',
    number: 1001,
    buyer: CURRENT_USER,
    seller: createUser(),
    role: 'buyer',
    status: 'pending',
    title: 'Espresso beans',
    unit: 'kg',
    category: 'food',
    coverKey: null,
    quantity: 2,
    unitPriceMinor: 1850,
    totalMinor: 3700,
    currency: 'USD',
    availableActions: [],
    createdAt: '2027-01-06T09:00:00Z',
    ...overrides,
  };
}
