import type { User } from '@/infrastructure/api/generated/schema';
import { formatNumber } from '@/infrastructure/i18n/formatters';
import { i18n } from '@/infrastructure/i18n/i18n';

/** "6 offers", or "1,000+ offers" where the server stopped counting. */
export function formatListingCount(count: number, hasMore = false): string {
  return i18n.t('market.offerCount', { count, countText: `${formatNumber(count)}${hasMore ? '+' : ''}` });
}

/** "Luca Ferri · 6 offers", the line under the name that `getSellerName` returns. */
export function describeStorefront(seller: User, listingCount: number | undefined): string {
  const personName = seller.company && seller.displayName;
  return [personName, listingCount !== undefined && formatListingCount(listingCount)].filter(Boolean).join(' · ');
}
