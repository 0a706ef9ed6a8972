import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state/empty-state';
import { TabHeader } from '@/components/header/header';
import { Screen } from '@/components/screen/screen';

export function CrmScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<TabHeader title={t('crm.title')} subtitle={t('crm.subtitle')} />}>
      <EmptyState icon="briefcase" title={t('crm.emptyTitle')} description={t('crm.emptyDescription')} />
    </Screen>
  );
}
