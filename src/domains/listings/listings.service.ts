import { api } from '@/infrastructure/api/api';
import type {
  CreateListingRequest,
  Listing,
  ListingCount,
  operations,
  PaginatedListingSummaryList,
  PatchedUpdateListingRequest,
  SellerChat,
  Storefront,
} from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';
import { createPageRequest, type Cursor, CURSOR_PAGINATION, trimToFirstPage } from '@/infrastructure/api/pagination';

type ListingListQuery = Omit<NonNullable<operations['listListings']['parameters']['query']>, 'cursor'>;

const LIST_TAG = { type: 'Listing', id: 'LIST' } as const;

const listingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listListings: build.infiniteQuery<PaginatedListingSummaryList, ListingListQuery, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => createPageRequest('/listings', pageParam, queryArg),
      providesTags: [LIST_TAG],
    }),
    countListings: build.query<ListingCount, void>({
      query: () => '/listings/count',
      providesTags: [LIST_TAG],
    }),
    getStorefront: build.query<Storefront, string>({
      query: (sellerId) => `/storefronts/${sellerId}`,
      providesTags: [LIST_TAG],
    }),
    getListing: build.query<Listing, string>({
      query: (listingId) => `/listings/${listingId}`,
      providesTags: (_listing, _error, listingId) => [{ type: 'Listing', id: listingId }],
    }),
    createListing: build.mutation<Listing, CreateListingRequest>({
      query: (body) => ({ url: '/listings', method: 'POST', body }),
      invalidatesTags: (listing) => (listing ? [LIST_TAG] : []),
    }),
    updateListing: build.mutation<Listing, PatchedUpdateListingRequest & { listingId: string }>({
      query: ({ listingId, ...body }) => ({ url: `/listings/${listingId}`, method: 'PATCH', body }),
      invalidatesTags: (listing) => (listing ? [LIST_TAG, { type: 'Listing', id: listing.id }] : []),
    }),
    deleteListing: build.mutation<void, string>({
      query: (listingId) => ({ url: `/listings/${listingId}`, method: 'DELETE' }),
      invalidatesTags: (_result, error, listingId) => (error ? [] : [LIST_TAG, { type: 'Listing', id: listingId }]),
    }),
    openSellerChat: build.mutation<SellerChat, string>({
      query: (listingId) => ({ url: `/listings/${listingId}/chat`, method: 'POST' }),
      invalidatesTags: (chat) => (chat ? ['ChatList'] : []),
    }),
  }),
});

persistEndpoint(listingsApi.endpoints.listListings, { maxEntryCount: 4, trimData: trimToFirstPage });
persistEndpoint(listingsApi.endpoints.countListings, { maxEntryCount: 1 });
persistEndpoint(listingsApi.endpoints.getStorefront, { maxEntryCount: 10 });
persistEndpoint(listingsApi.endpoints.getListing, { maxEntryCount: 20 });

export const {
  useListListingsInfiniteQuery,
  useCountListingsQuery,
  useGetStorefrontQuery,
  useGetListingQuery,
  useCreateListingMutation,
  useUpdateListingMutation,
  useDeleteListingMutation,
  useOpenSellerChatMutation,
} = listingsApi;
