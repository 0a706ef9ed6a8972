import {
  MAX_RECENT_SEARCH_COUNT,
  recentSearchAdded,
  recentSearchesSlice,
  recentSearchRemoved,
} from './recent-searches.slice';

function getQueriesAfter(...actions) {
  return actions.reduce(recentSearchesSlice.reducer, undefined).queries;
}

test('moves a repeated search to the top, whatever its case', () => {
  expect(getQueriesAfter(...['inv', 'net 30', 'INV'].map(recentSearchAdded))).toEqual(['INV', 'net 30']);
});

test('drops the oldest search past the limit', () => {
  const queries = Array.from({ length: MAX_RECENT_SEARCH_COUNT + 1 }, (_value, index) => `order ${index}`);

  expect(getQueriesAfter(...queries.map(recentSearchAdded))).toEqual(queries.slice(1).reverse());
});

test('removes one search', () => {
  expect(getQueriesAfter(...['inv', 'net 30'].map(recentSearchAdded), recentSearchRemoved('inv'))).toEqual(['net 30']);
});
