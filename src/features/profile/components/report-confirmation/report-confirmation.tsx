import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { EmptyState } from '@/components/empty-state/empty-state';
import { StackHeader } from '@/components/header/header';
import { Screen, ScreenFooter } from '@/components/screen/screen';
import { BlockUserSheet } from '@/domains/moderation/components/block-user-sheet/block-user-sheet';
import { useBlock } from '@/domains/moderation/use-block.hook';
import { getShortUserName } from '@/domains/users/user-names';
import type { User } from '@/infrastructure/api/generated/schema';

export function ReportConfirmation({ reportedUser }: { reportedUser: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isBlocked } = useBlock(reportedUser);
  const [isBlockSheetOpen, setIsBlockSheetOpen] = useState(false);
  const name = getShortUserName(reportedUser);

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <ScreenFooter primaryAction={<Button label={t('common.done')} onPress={navigation.goBack} />}>
          {!isBlocked && !reportedUser.isDeleted && (
            <Button
              variant="secondary"
              icon="ban-outline"
              label={t('moderation.blockUser', { name })}
              onPress={() => setIsBlockSheetOpen(true)}
            />
          )}
        </ScreenFooter>
      }
    >
      <EmptyState
        icon="shield-checkmark"
        tone="success"
        title={t('moderation.report.sentTitle')}
        description={t('moderation.report.sentDescription', { name })}
      />
      <BlockUserSheet user={reportedUser} isOpen={isBlockSheetOpen} onClose={() => setIsBlockSheetOpen(false)} />
    </Screen>
  );
}
