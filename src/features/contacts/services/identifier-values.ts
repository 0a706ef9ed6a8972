import { formatPhoneNumber } from '@/domains/contacts/phone-numbers';
import type { Identifier } from '@/infrastructure/api/generated/schema';

export function formatIdentifier({ type, value }: Identifier): string {
  return type === 'phone' ? formatPhoneNumber(value) : value;
}

export function isVerifiedEmail({ type, verifiedAt }: Identifier): boolean {
  return type === 'email' && verifiedAt !== null;
}
