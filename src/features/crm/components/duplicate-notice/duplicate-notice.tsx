import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice/notice';
import { useDebouncedValue } from '@/infrastructure/hooks/use-debounced-value.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useFindDuplicateClientsQuery } from '../../services/clients.service';

interface DuplicateNoticeProps {
  field: 'email' | 'phone';
  value: string;
  excludedClientId?: string;
}

/** Warns that another client has the e-mail address or phone number being typed. Saving stays possible. */
export function DuplicateNotice({ field, value, excludedClientId }: DuplicateNoticeProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const debouncedValue = useDebouncedValue(value.trim());
  const { currentData: duplicates } = useFindDuplicateClientsQuery(
    { [field]: debouncedValue, excludedClientId },
    { skip: debouncedValue === '' },
  );

  return duplicates?.map(({ id, name }) => (
    <Notice
      key={id}
      tone="warning"
      icon="people-outline"
      message={t(`crm.clients.duplicate.${field}`, { name })}
      action={{ label: t('crm.clients.open'), onPress: () => navigation.push('ClientDetail', { clientId: id }) }}
    />
  ));
}
