import type { Deal, StageSummary } from '@/infrastructure/api/generated/schema';
import type { AppThunk } from '@/infrastructure/store/store.types';

import { dealsApi } from './deals.service';
import type { DealStage } from '../deal-stages';

interface ListPosition {
  pageIndex: number;
  rowIndex: number;
}

const FIRST_POSITION: ListPosition = { pageIndex: 0, rowIndex: 0 };

function adjustSummary(summary: StageSummary, { currency, amountMinor }: Deal, sign: 1 | -1): void {
  const total = summary.totals.find((candidate) => candidate.currency === currency);
  const sum = String(BigInt(total?.amountMinor ?? 0) + BigInt(sign * amountMinor));
  summary.dealCount += sign;
  summary.totals[total ? summary.totals.indexOf(total) : summary.totals.length] = { currency, amountMinor: sum };
}

/** Moves the deal between the cached columns, and returns the position that it left. */
function moveCachedDeal(deal: Deal, stage: DealStage, position: ListPosition): AppThunk<ListPosition> {
  return (dispatch) => {
    const { updateQueryData } = dealsApi.util;
    const movedDeal = { ...deal, stage };
    let previousPosition = FIRST_POSITION;

    dispatch(
      updateQueryData('listDeals', { stage: deal.stage }, ({ pages }) => {
        pages.forEach((page, pageIndex) => {
          const rowIndex = page.results.findIndex(({ id }) => id === deal.id);
          if (rowIndex === -1) return;
          page.results.splice(rowIndex, 1);
          previousPosition = { pageIndex, rowIndex };
        });
      }),
    );
    dispatch(
      updateQueryData('listDeals', { stage }, ({ pages }) => {
        const isListed = pages.some((page) => page.results.some(({ id }) => id === deal.id));
        if (!isListed) pages[position.pageIndex]?.results.splice(position.rowIndex, 0, movedDeal);
      }),
    );
    dispatch(
      updateQueryData('getStageSummaries', undefined, (summaries) => {
        for (const summary of summaries) {
          if (summary.stage === deal.stage) adjustSummary(summary, deal, -1);
          if (summary.stage === stage) adjustSummary(summary, deal, 1);
        }
      }),
    );
    dispatch(updateQueryData('getDeal', deal.id, () => movedDeal));
    return previousPosition;
  };
}

/** Shows the move at once. If the request fails, moves the deal back and rejects. */
export function moveDeal(deal: Deal, stage: DealStage): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const previousPosition = dispatch(moveCachedDeal(deal, stage, FIRST_POSITION));
    try {
      await dispatch(dealsApi.endpoints.setDealStage.initiate({ dealId: deal.id, stage })).unwrap();
    } catch (error) {
      // Undoing the patches instead would corrupt a column that another move has changed meanwhile.
      dispatch(moveCachedDeal({ ...deal, stage }, deal.stage, previousPosition));
      throw error;
    }
  };
}
