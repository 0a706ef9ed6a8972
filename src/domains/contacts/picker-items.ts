import type { User } from '@/infrastructure/api/generated/schema';
import { i18n } from '@/infrastructure/i18n/i18n';

import type { MatchedContact } from './contact-matches.slice';

export type PickerItem =
  { type: 'header'; key: string; title: string } | { type: 'user'; key: string; user: User; subtitle: string };

interface PickerSources {
  contacts: MatchedContact[];
  peers: User[];
  excludedUserIds: string[];
  searchText: string;
}

function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().trim();
}

/** Joins the parts that are not empty, as in "Ferri Studio · matched by e-mail". */
export function formatSubtitle(...parts: string[]): string {
  const [firstPart = '', lastPart] = parts.filter(Boolean);
  return lastPart ? `${firstPart} · ${lastPart}` : firstPart.charAt(0).toUpperCase() + firstPart.slice(1);
}

function describeMatch({ user, savedName, type }: MatchedContact): string {
  const isSavedUnderOtherName = savedName !== '' && foldText(savedName) !== foldText(user.displayName);
  const detail = isSavedUnderOtherName ? i18n.t('contacts.savedAs', { name: savedName }) : user.company;
  return formatSubtitle(detail, i18n.t(`contacts.matchedBy.${type}`));
}

function createSection(key: string, title: string, rows: { user: User; subtitle: string }[]): PickerItem[] {
  if (rows.length === 0) return [];
  return [{ type: 'header', key, title }, ...rows.map((row) => ({ type: 'user' as const, key: row.user.id, ...row }))];
}

/** Lists the matched contacts, then the other chat peers, whose names or company contain every searched word. */
export function buildPickerItems({ contacts, peers, excludedUserIds, searchText }: PickerSources): PickerItem[] {
  const searchWords = foldText(searchText).split(/\s+/);

  function isListed(user: User, savedName = ''): boolean {
    const searchableText = foldText(`${user.displayName} ${user.company} ${savedName}`);
    return !excludedUserIds.includes(user.id) && searchWords.every((word) => searchableText.includes(word));
  }

  const matchedUserIds = new Set(contacts.map(({ user }) => user.id));
  const contactRows = contacts
    .filter(({ user, savedName }) => isListed(user, savedName))
    .map((contact) => ({ user: contact.user, subtitle: describeMatch(contact) }));
  const peerRows = peers
    .filter((user) => !matchedUserIds.has(user.id) && isListed(user))
    .map((user) => ({ user, subtitle: user.company }));

  return [
    ...createSection('contacts', i18n.t('contacts.matchesTitle', { count: contacts.length }), contactRows),
    ...createSection('peers', i18n.t('contacts.chatPeersTitle'), peerRows),
  ];
}
