import { createUser } from '@/testing/render-app';

import { buildPickerItems } from './picker-items';

const DANIEL = createUser({ id: 'daniel', displayName: 'Daniel Reyes', company: 'Reyes Catering' });
const JOSE = createUser({ id: 'jose', displayName: 'José Muñoz', company: 'Harbor Café' });

function buildRows(sources = {}) {
  return buildPickerItems({
    contacts: [{ user: DANIEL, savedName: 'Dani office', type: 'phone' }],
    peers: [DANIEL, JOSE],
    excludedUserIds: [],
    searchText: '',
    ...sources,
  }).filter(({ type }) => type === 'user');
}

test('a chat peer who is also a contact is listed once', () => {
  expect(buildRows().map(({ user }) => user)).toEqual([DANIEL, JOSE]);
});

test('an excluded user is not listed', () => {
  expect(buildRows({ excludedUserIds: ['daniel'] }).map(({ user }) => user)).toEqual([JOSE]);
});

test.each([
  ['munoz JOSE', JOSE],
  ['cafe', JOSE],
  ['office', DANIEL],
])('“%s” finds its user', (searchText, expectedUser) => {
  expect(buildRows({ searchText }).map(({ user }) => user)).toEqual([expectedUser]);
});

test.each([
  ['Dani office', DANIEL, 'Saved as “Dani office” · matched by phone'],
  ['daniel reyes', DANIEL, 'Reyes Catering · matched by phone'],
  ['', { ...DANIEL, company: '' }, 'Matched by phone'],
])('a contact saved as “%s” is described', (savedName, user, expectedSubtitle) => {
  expect(buildRows({ contacts: [{ user, savedName, type: 'phone' }] })[0].subtitle).toBe(expectedSubtitle);
});
