export function createDeal(overrides = {}) {
  return {
    id: 'lobby',
    client: createClient(),
    title: 'Lobby coffee supply',
    amountMinor: 888_000,
    currency: 'USD',
    stage: 'new',
    dueDate: null,
    notes: '',
    ...overrides,
  };
}

export function createTask(overrides = {}) {
  return {
    id: 'call',
    title: 'Call',
    dueAt: '2099-01-28T09:00:00Z',
    client: null,
    deal: null,
    done: false,
    ...overrides,
  };
}

export function createClient(overrides = {}) {
  return { id: 'maya', name: 'Maya Okafor', company: '', email: '', phone: '', linkedUser: null, ...overrides };
}
