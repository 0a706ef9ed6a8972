import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile/icon-tile';
import { useSearchField } from '@/components/search-field/use-search-field.hook';
import { useSearchSendersQuery } from '@/domains/search/search.service';
import { UserAvatar } from '@/domains/users/components/user-avatar/user-avatar';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { User } from '@/infrastructure/api/generated/schema';

import { OptionList } from '../option-list/option-list';
import { OptionRow } from '../option-row/option-row';

interface SenderOptionsProps {
  value?: User;
  /** Limits the options to this chat's members. */
  chatId?: string;
  onChange: (sender?: User) => void;
}

export function SenderOptions({ value, chatId, onChange }: SenderOptionsProps) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { query, fieldProps } = useSearchField();
  const request = useSearchSendersQuery({ query, chatId });

  function renderSender(sender: User) {
    return (
      <OptionRow
        key={sender.id}
        title={sender.id === currentUser.id ? t('common.you') : sender.displayName}
        subtitle={sender.company}
        leading={<UserAvatar user={sender} size={40} />}
        isSelected={sender.id === value?.id}
        onPress={() => onChange(sender)}
      />
    );
  }

  return (
    <OptionList
      placeholder={t('search.filters.senderPlaceholder')}
      fieldProps={fieldProps}
      request={request}
      renderOption={renderSender}
      fixedRows={
        <>
          <OptionRow
            title={t('search.filters.anySender')}
            leading={<IconTile icon="people-outline" />}
            isSelected={!value}
            onPress={() => onChange(undefined)}
          />
          {renderSender(currentUser)}
        </>
      }
    />
  );
}
