import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state/empty-state';
import { ListRow } from '@/components/list-row/list-row';
import { QueryState } from '@/components/query-state/query-state';
import { ScreenToolbar } from '@/components/screen/screen';
import { SearchField } from '@/components/search-field/search-field';
import { useFindUserByEmailQuery } from '@/domains/contacts/contacts.service';
import { UserAvatar } from '@/domains/users/components/user-avatar/user-avatar';
import type { User } from '@/infrastructure/api/generated/schema';
import { emailSchema } from '@/infrastructure/forms/field-schemas';
import { useDebouncedValue } from '@/infrastructure/hooks/use-debounced-value.hook';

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
  excludedUserIds = [],
  header,
}: ContactPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const email = emailSchema.safeParse(useDebouncedValue(searchText)).data;
  const lookup = useFindUserByEmailQuery(email ?? '', { skip: !email || onPickEmail !== undefined });

  function renderResult() {
    if (!email)
      return (
        <EmptyState icon="mail" title={t('contacts.noMatchesTitle')} description={t('contacts.noMatchesDescription')} />
      );
    if (onPickEmail) return <ListRow title={email} onPress={() => onPickEmail(email)} />;
    return (
      <QueryState query={lookup} skeleton="rows">
        {({ user }) =>
          user && !excludedUserIds.includes(user.id) ? (
            <ListRow
              title={user.displayName}
              subtitle={user.company}
              leading={<UserAvatar user={user} />}
              selection={
                selectedUsers && { role: 'checkbox', isChecked: selectedUsers.some(({ id }) => id === user.id) }
              }
              onPress={() => onPickUser(user)}
            />
          ) : (
            <EmptyState
              icon="search"
              title={t('contacts.notFoundTitle')}
              description={t('contacts.noMatchesDescription')}
            />
          )
        }
      </QueryState>
    );
  }

  return (
    <>
      <ScreenToolbar>
        <SearchField
          placeholder={t('contacts.searchPlaceholder')}
          inputMode="email"
          value={searchText}
          onChangeText={setSearchText}
        />
      </ScreenToolbar>
      {searchText === '' && header}
      {renderResult()}
    </>
  );
}
