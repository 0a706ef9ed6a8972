import type { IconName } from '@/components/icon/icon';
import type { Listing } from '@/infrastructure/api/generated/schema';
import { i18n } from '@/infrastructure/i18n/i18n';

export type ListingCategory = Listing['category'];

export const CATEGORY_ICONS: Record<ListingCategory, IconName> = {
  food: 'cafe',
  equipment: 'construct',
  services: 'color-palette',
  packaging: 'cube',
  materials: 'layers',
  furniture: 'bed',
  clothing: 'shirt',
  technology: 'print',
  other: 'pricetag',
};

export const LISTING_CATEGORIES = Object.keys(CATEGORY_ICONS) as ListingCategory[];

export function getCategoryOptions() {
  return LISTING_CATEGORIES.map((category) => ({ value: category, label: i18n.t(`market.categories.${category}`) }));
}
