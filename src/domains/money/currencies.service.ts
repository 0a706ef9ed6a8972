import { api } from '@/infrastructure/api/api';
import type { Currency } from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';

const MAX_CACHE_AGE_SECONDS = 3600;

const currenciesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCurrencies: build.query<Currency[], void>({ query: () => '/currencies', providesTags: ['Currency'] }),
  }),
});

persistEndpoint(currenciesApi.endpoints.getCurrencies, { maxEntryCount: 1 });

/** The server's ISO 4217 table. Every amount on a screen subscribes to it, so a mount does not fetch it again. */
export function useCurrenciesQuery() {
  return currenciesApi.useGetCurrenciesQuery(undefined, { refetchOnMountOrArgChange: MAX_CACHE_AGE_SECONDS });
}

export function findCurrency(currencies: Currency[], code: string | null): Currency | undefined {
  return currencies.find((currency) => currency.code === code);
}
