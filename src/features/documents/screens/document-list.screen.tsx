import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state/empty-state';
import { TabHeader } from '@/components/header/header';
import { Screen } from '@/components/screen/screen';

export function DocumentListScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<TabHeader title={t('documents.title')} subtitle={t('documents.subtitle')} />}>
      <EmptyState
        icon="document-text"
        title={t('documents.emptyTitle')}
        description={t('documents.emptyDescription')}
      />
    </Screen>
  );
}
