import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { StatusLabel } from '@/components/status-label/status-label';
import { useFormatMoney } from '@/domains/money/use-format-money.hook';
import type { Deal } from '@/infrastructure/api/generated/schema';

import { describeStage } from '../../deal-stages';

interface DealRowProps {
  deal: Deal;
  onPress: () => void;
  hidesClient?: boolean;
}

export function DealRow({ deal, onPress, hidesClient }: DealRowProps) {
  const amount = useFormatMoney()(deal.amountMinor, deal.currency);

  return (
    <ListRow
      title={deal.title}
      subtitle={hidesClient ? amount : `${deal.client.name} · ${amount}`}
      leading={<IconTile icon="briefcase" tone="warning" />}
      trailing={<StatusLabel {...describeStage(deal.stage)} />}
      onPress={onPress}
    />
  );
}
