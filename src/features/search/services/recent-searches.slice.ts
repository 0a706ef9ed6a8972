import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const MAX_RECENT_SEARCH_COUNT = 10;

const initialState: { queries: string[] } = { queries: [] };

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    recentSearchAdded: (state, { payload: query }: PayloadAction<string>) => {
      const otherQueries = state.queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
      state.queries = [query, ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    recentSearchRemoved: (state, { payload: query }: PayloadAction<string>) => {
      state.queries = state.queries.filter((other) => other !== query);
    },
    recentSearchesCleared: () => initialState,
  },
  selectors: {
    selectRecentSearches: (state) => state.queries,
  },
});

export const { recentSearchAdded, recentSearchRemoved, recentSearchesCleared } = recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
