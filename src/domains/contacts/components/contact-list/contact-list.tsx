import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/empty-state/empty-state';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { ListSectionHeader } from '@/components/section/section';
import { Skeleton } from '@/components/skeleton/skeleton';
import { MatchingFooter } from '@/domains/contacts/components/matching-footer/matching-footer';
import { PermissionPrompt } from '@/domains/contacts/components/permission-prompt/permission-prompt';
import { buildPickerItems } from '@/domains/contacts/picker-items';
import { useChatPeers } from '@/domains/contacts/use-chat-peers.hook';
import { canReadContacts, type ContactMatching } from '@/domains/contacts/use-contact-matching.hook';
import { useInvite } from '@/domains/contacts/use-invite.hook';
import type { User } from '@/infrastructure/api/generated/schema';

const INITIAL_ROW_COUNT = 15;

interface ContactListProps {
  matching: ContactMatching;
  searchText: string;
  excludedUserIds: string[];
  header?: ReactNode;
  renderUser: (user: User, subtitle: string) => ReactElement;
}

/** The people whom this phone already knows: matched contacts and chat peers. */
export function ContactList({ matching, searchText, excludedUserIds, header, renderUser }: ContactListProps) {
  const { t } = useTranslation();
  const invite = useInvite();
  const isSearching = searchText !== '';
  const { peers, isLoading: arePeersLoading, loadMore } = useChatPeers({ loadsAllPages: isSearching });
  const { contacts, permission, progress, error } = matching;

  const items = useMemo(
    () => buildPickerItems({ contacts, peers, excludedUserIds, searchText }),
    [contacts, peers, excludedUserIds, searchText],
  );
  const inviteAction = { label: t('contacts.invite'), onPress: invite };

  function renderEmptyState() {
    if (progress !== undefined || (isSearching && arePeersLoading)) return <Skeleton layout="rows" />;
    if (isSearching) {
      return (
        <EmptyState
          icon="search"
          title={t('contacts.notFoundTitle')}
          description={t('contacts.nameNotFoundDescription')}
          action={inviteAction}
        />
      );
    }
    // Without access or after a failure, the permission prompt or the footer says why the list is empty.
    if (!canReadContacts(permission) || error || arePeersLoading) return null;
    return (
      <EmptyState
        icon="person-add"
        title={t('contacts.noMatchesTitle')}
        description={t('contacts.noMatchesDescription')}
        action={inviteAction}
      />
    );
  }

  const emptyState = items.length === 0 ? renderEmptyState() : null;

  return (
    <>
      {/* FlashList throws when a row reports its layout after a search has shortened the list. */}
      <FlatList
        data={items}
        keyExtractor={(item) => item.key}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={loadMore}
        renderItem={({ item }) =>
          item.type === 'header' ? <ListSectionHeader title={item.title} /> : renderUser(item.user, item.subtitle)
        }
        ListHeaderComponent={
          isSearching ? null : (
            <>
              {header}
              <PermissionPrompt permission={permission} onPermissionChange={matching.refresh} />
            </>
          )
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          isSearching || emptyState ? null : (
            <ListRow
              title={t('contacts.inviteTitle')}
              titleColor="primary"
              leading={<IconTile icon="share-outline" size={44} />}
              trailing={null}
              onPress={invite}
            />
          )
        }
      />
      <MatchingFooter progress={progress} error={error} showsPrivacyNote={!isSearching} onRetry={matching.refresh} />
    </>
  );
}
