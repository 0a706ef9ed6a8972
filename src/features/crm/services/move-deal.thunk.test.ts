import { flattenPages } from '@/infrastructure/api/pagination';
import { createDeal } from '@/testing/crm-factories';
import { installFakeApi } from '@/testing/fake-api';
import { createSignedInApp } from '@/testing/render-app';

import { dealsApi } from './deals.service';
import { moveDeal } from './move-deal.thunk';

const { listDeals, getStageSummaries } = dealsApi.endpoints;
const DEALS = ['first', 'second', 'third'].map((id) => createDeal({ id, amountMinor: 100 }));

/** The fake API has no route for the move, so it fails as offline. */
async function loadBoard() {
  installFakeApi({
    'GET /deals': ({ query }) => ({ results: query.stage === 'new' ? DEALS : [], nextCursor: null }),
    'GET /deals/stages': [
      { stage: 'new', dealCount: 3, totals: [{ currency: 'USD', amountMinor: '9007199254741093' }] },
      { stage: 'won', dealCount: 0, totals: [] },
    ],
  });
  const { store } = await createSignedInApp();
  await store.dispatch(getStageSummaries.initiate());
  for (const stage of ['new', 'won']) await store.dispatch(listDeals.initiate({ stage }));

  return {
    moveToWon: (deal) => store.dispatch(moveDeal(deal, 'won')),
    getDealIds: (stage) => flattenPages(listDeals.select({ stage })(store.getState()).data).map(({ id }) => id),
    getSummaries: () => getStageSummaries.select()(store.getState()).data,
  };
}

test('shows the move before the server answers', async () => {
  const board = await loadBoard();

  const move = board.moveToWon(DEALS[1]);

  expect([board.getDealIds('new'), board.getDealIds('won')]).toEqual([['first', 'third'], ['second']]);
  await Promise.allSettled([move]);
});

test('adjusts counts and totals exactly before the server answers', async () => {
  const board = await loadBoard();

  const move = board.moveToWon(DEALS[1]);

  expect(board.getSummaries()).toEqual([
    { stage: 'new', dealCount: 2, totals: [{ currency: 'USD', amountMinor: '9007199254740993' }] },
    { stage: 'won', dealCount: 1, totals: [{ currency: 'USD', amountMinor: '100' }] },
  ]);
  await Promise.allSettled([move]);
});

test('returns the deal to its position when the request fails', async () => {
  const board = await loadBoard();

  await expect(board.moveToWon(DEALS[1])).rejects.toMatchObject({ code: 'network_error' });

  expect([board.getDealIds('new'), board.getDealIds('won')]).toEqual([['first', 'second', 'third'], []]);
});

test('loses no deal when two overlapping moves fail', async () => {
  const board = await loadBoard();

  await Promise.allSettled([board.moveToWon(DEALS[0]), board.moveToWon(DEALS[2])]);

  expect([board.getDealIds('new').sort(), board.getDealIds('won')]).toEqual([['first', 'second', 'third'], []]);
});
