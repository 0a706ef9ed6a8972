import type { Party } from '@/infrastructure/api/generated/schema';
import { i18n } from '@/infrastructure/i18n/i18n';

/** A typed address has no name until its holder signs or declines. */
export function getPartyName(party: Party): string {
  return party.name || party.email || i18n.t('common.deletedUser');
}

/** The first word of the name, as in "Waiting for Nina". */
export function getShortPartyName(party: Party): string {
  return party.name.split(' ')[0] || getPartyName(party);
}
