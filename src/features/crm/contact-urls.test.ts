import { createDialUrl, createMailUrl } from './contact-urls';

test.each([
  ['+1 202 555 0143', 'tel:+12025550143'],
  ['(202) 555-0143 ext. 12', 'tel:2025550143'],
  ['(+34) 600 000 001', 'tel:+34600000001'],
  ['+49 (0)30 901820', 'tel:+4930901820'],
  ['Office: 030/901820', 'tel:030901820'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(createDialUrl(phone)).toBe(expectedUrl);
});

test('an address cannot add a header to the e-mail', () => {
  expect(createMailUrl('a?subject=b@example.com')).toBe('mailto:a%3Fsubject%3Db@example.com');
});
