import { getUserName } from '@/domains/users/user-names';
import type { User } from '@/infrastructure/api/generated/schema';

/** Buyers know a seller by the company, if there is one. */
export function getSellerName(seller: User): string {
  return seller.company || getUserName(seller);
}

/** "$18.50 / bag" */
export function appendUnit(priceText: string, unit: string): string {
  return unit ? `${priceText} / ${unit}` : priceText;
}
