import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import { Icon } from '@/components/icon/icon';
import { ListRow } from '@/components/list-row/list-row';
import { BlockUserSheet } from '@/domains/moderation/components/block-user-sheet/block-user-sheet';
import { useBlock } from '@/domains/moderation/use-block.hook';
import type { User } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

export function PeerActions({ peer }: { peer: User }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isBlocked, unblock } = useBlock(peer);
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          title={t(isBlocked ? 'moderation.unblock' : 'moderation.block')}
          titleColor="danger"
          leading={<Icon name="ban-outline" color="danger" />}
          trailing={null}
          onPress={isBlocked ? unblock : () => setIsConfirmingBlock(true)}
        />
        <ListRow
          title={t('chats.message.report')}
          titleColor="danger"
          leading={<Icon name="flag-outline" color="danger" />}
          trailing={null}
          onPress={() => navigation.navigate('Report', { targetType: 'user', targetId: peer.id })}
        />
      </RowGroup>
      <BlockUserSheet user={peer} isOpen={isConfirmingBlock} onClose={() => setIsConfirmingBlock(false)} />
    </>
  );
}
