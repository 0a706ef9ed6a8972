import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state/empty-state';
import { TabHeader } from '@/components/header/header';
import { Screen } from '@/components/screen/screen';

export function MarketScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<TabHeader title={t('market.title')} subtitle={t('market.subtitle')} />}>
      <EmptyState icon="storefront" title={t('market.emptyTitle')} description={t('market.emptyDescription')} />
    </Screen>
  );
}
