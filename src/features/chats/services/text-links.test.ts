import { splitTextIntoLinks } from './text-links';

function findUrls(text) {
  return splitTextIntoLinks(text, 'US').flatMap((segment) => segment.url ?? []);
}

test.each([
  ['See https://shop.example/list?id=7.', 'https://shop.example/list?id=7'],
  ['(www.shop.example)', 'https://www.shop.example'],
  ['https://wiki.example/Bean_(coffee)', 'https://wiki.example/Bean_(coffee)'],
  ['Write to billing@northwind.example, please', 'mailto:billing@northwind.example'],
  ['Call (202) 555-0143', 'tel:+12025550143'],
  ['Call +44 20 7946 0958', 'tel:+442079460958'],
])('links "%s" to %s', (text, expectedUrl) => {
  expect(findUrls(text)).toEqual([expectedUrl]);
});

test.each(['Sent INV-2027-0042', 'Due 2027-01-10', 'javascript:alert(1)'])('finds no link in "%s"', (text) => {
  expect(findUrls(text)).toEqual([]);
});

test('keeps every character of the text', () => {
  const text = '👍 www.a.example and b@c.example!';

  expect(
    splitTextIntoLinks(text, 'US')
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
