import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { type TaskLink } from '../../form-schemas';

/** Leads from a reminder to the client or deal that it is about. */
export function OpenLinkRow({ link: { client, deal } }: { link: TaskLink }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!client && !deal) return null;

  return (
    <RowGroup>
      {client && (
        <ListRow
          title={t('crm.tasks.openClient')}
          leading={<IconTile icon="person" />}
          onPress={() => navigation.push('ClientDetail', { clientId: client.id })}
        />
      )}
      {deal && (
        <ListRow
          title={t('crm.tasks.openDeal')}
          leading={<IconTile icon="briefcase" tone="warning" />}
          onPress={() => navigation.push('DealDetail', { dealId: deal.id })}
        />
      )}
    </RowGroup>
  );
}
