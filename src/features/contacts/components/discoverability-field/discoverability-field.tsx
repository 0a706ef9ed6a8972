import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import { SwitchRow } from '@/components/switch-row/switch-row';

export function DiscoverabilityField({ value, onChange }: { value: boolean; onChange: (value: boolean) => void }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <SwitchRow title={t('identifiers.discoverable')} value={value} onChange={onChange} />
    </RowGroup>
  );
}
