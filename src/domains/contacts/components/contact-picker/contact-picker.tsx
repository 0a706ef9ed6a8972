import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { Chip, ChipRow } from '@/components/chip/chip';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { ScreenToolbar } from '@/components/screen/screen';
import { SearchField } from '@/components/search-field/search-field';
import { ContactList } from '@/domains/contacts/components/contact-list/contact-list';
import { ContactRow } from '@/domains/contacts/components/contact-row/contact-row';
import { EmailLookup } from '@/domains/contacts/components/email-lookup/email-lookup';
import { useContactMatching } from '@/domains/contacts/use-contact-matching.hook';
import type { User } from '@/infrastructure/api/generated/schema';
import { emailSchema } from '@/infrastructure/forms/field-schemas';
import { useDebouncedValue } from '@/infrastructure/hooks/use-debounced-value.hook';

const MAX_SEARCH_LENGTH = 254;
/** A new array on each render would rebuild the list's items at every step of the progress bar. */
const NO_USER_IDS: string[] = [];

interface ContactPickerProps {
  /** In multiple selection, a press on a selected user calls it too, and the caller removes that user. */
  onPickUser: (user: User) => void;
  /** Lets the user pick any typed address as it is, whether or not it has an account. */
  onPickEmail?: (email: string) => void;
  /** Turns on multiple selection. */
  selectedUsers?: User[];
  excludedUserIds?: string[];
  /** Rows above the contacts, shown while the search field is empty. */
  header?: ReactNode;
}

/** Fills the body of a screen. */
export function ContactPicker({
  onPickUser,
  onPickEmail,
  selectedUsers,
  excludedUserIds = NO_USER_IDS,
  header,
}: ContactPickerProps) {
  const { t } = useTranslation();
  const matching = useContactMatching();
  const [searchText, setSearchText] = useState('');
  const email = emailSchema.safeParse(searchText).data;
  const isTyping = useDebouncedValue(searchText) !== searchText;

  const pickUser = useLatestCallback((user: User) => {
    onPickUser(user);
    if (selectedUsers) setSearchText('');
  });

  function renderUser(user: User, subtitle: string) {
    const isSelected = selectedUsers?.some(({ id }) => id === user.id);
    return <ContactRow user={user} subtitle={subtitle} isSelected={isSelected} onPress={pickUser} />;
  }

  function renderResults() {
    if (email && onPickEmail) {
      return (
        <ListRow
          title={email}
          subtitle={t('contacts.useTypedEmail')}
          leading={<IconTile icon="mail" size={44} />}
          onPress={() => onPickEmail(email)}
        />
      );
    }
    if (email) {
      return (
        <EmailLookup email={email} isTyping={isTyping} excludedUserIds={excludedUserIds} renderUser={renderUser} />
      );
    }
    return (
      <ContactList
        matching={matching}
        searchText={searchText.trim()}
        excludedUserIds={excludedUserIds}
        header={header}
        renderUser={renderUser}
      />
    );
  }

  return (
    <>
      <ScreenToolbar>
        <SearchField
          placeholder={t('contacts.searchPlaceholder')}
          inputMode="email"
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ScreenToolbar>
      {selectedUsers?.length ? (
        <ChipRow>
          {[...selectedUsers].reverse().map((user) => (
            <Chip key={user.id} label={user.displayName} trailingIcon="close" onPress={() => onPickUser(user)} />
          ))}
        </ChipRow>
      ) : null}
      {renderResults()}
    </>
  );
}
