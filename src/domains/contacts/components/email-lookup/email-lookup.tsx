import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state/empty-state';
import { QueryState } from '@/components/query-state/query-state';
import { useFindUserByEmailQuery } from '@/domains/contacts/contacts.service';
import { formatSubtitle } from '@/domains/contacts/picker-items';
import { useInvite } from '@/domains/contacts/use-invite.hook';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { EmailLookupResult, User } from '@/infrastructure/api/generated/schema';

interface EmailLookupProps {
  email: string;
  /** Postpones the request, because the start of an address is often a valid address too. */
  isTyping: boolean;
  excludedUserIds: string[];
  renderUser: (user: User, subtitle: string) => ReactElement;
}

/** The account that a full address finds. */
export function EmailLookup({ email, isTyping, excludedUserIds, renderUser }: EmailLookupProps) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const invite = useInvite();
  const lookup = useFindUserByEmailQuery(isTyping ? skipToken : email);

  function renderResult({ user }: EmailLookupResult) {
    if (!user) {
      return (
        <EmptyState
          icon="person-add"
          title={t('contacts.notFoundTitle')}
          description={t('contacts.emailNotFoundDescription', { email })}
          action={{ label: t('contacts.invite'), onPress: invite }}
        />
      );
    }
    if (user.id === currentUser.id) {
      return (
        <EmptyState icon="person" title={t('contacts.ownEmailTitle')} description={t('contacts.ownEmailDescription')} />
      );
    }
    if (excludedUserIds.includes(user.id)) {
      return (
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={t('contacts.excludedTitle')}
          description={t('contacts.excludedDescription', { name: user.displayName })}
        />
      );
    }
    return renderUser(user, formatSubtitle(user.company, t('contacts.foundByEmail')));
  }

  return (
    <QueryState query={lookup} skeleton="rows">
      {renderResult}
    </QueryState>
  );
}
