import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

export function AttachToDealRow({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={t('documents.attachToDeal')}
      subtitle={t('documents.attachToDealDescription')}
      leading={<IconTile icon="briefcase" tone="warning" />}
      onPress={() => navigation.navigate('AttachToDeal', { documentId })}
    />
  );
}
