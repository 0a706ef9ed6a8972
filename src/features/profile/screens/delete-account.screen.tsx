import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { RowGroup } from '@/components/card/card';
import { StackHeader } from '@/components/header/header';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { PageIntro } from '@/components/page-intro/page-intro';
import { QueryState } from '@/components/query-state/query-state';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen/screen';
import { SwitchRow } from '@/components/switch-row/switch-row';
import { useToast } from '@/components/toast/toast-provider';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import type { ScreenProps } from '@/navigation/route-params';

import { DeletionEffects } from '../components/deletion-effects/deletion-effects';
import { useGetDeletionSummaryQuery, useRequestDeletionCodeMutation } from '../services/account-deletion.service';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const query = useGetDeletionSummaryQuery();
  const [requestDeletionCode] = useRequestDeletionCodeMutation();
  const [erasesMessages, setErasesMessages] = useState(false);

  const codeRequest = useAsyncAction(async () => {
    const { error } = await requestDeletionCode();
    // After this refusal, the code that was sent less than a minute ago still works.
    if (error && !hasErrorCode(error, 'resend_too_early')) throw error;
    navigation.navigate('DeleteAccountCode', { erasesMessages });
  }, toast.showError);

  const sendCodeButton = (
    <Button
      variant="danger"
      label={t('privacy.deletion.sendCode')}
      isLoading={codeRequest.isRunning}
      onPress={codeRequest.run}
    />
  );

  return (
    <Screen
      background="grouped"
      header={<StackHeader title={t('privacy.deletion.title')} />}
      footer={query.currentData && <ScreenFooter primaryAction={sendCodeButton} />}
    >
      <QueryState query={query} skeleton="cards">
        {(summary) => (
          <ScreenScrollView>
            <PageIntro
              icon="trash"
              tone="danger"
              title={t('privacy.deletion.heading')}
              description={t('privacy.deletion.description')}
            />
            <RowGroup>
              <ListRow
                title={t('privacy.deletion.exportFirst')}
                subtitle={t('privacy.export.summary')}
                leading={<IconTile icon="download" />}
                onPress={() => navigation.navigate('DataExport')}
              />
              {summary.messageCount > 0 && (
                <SwitchRow
                  title={t('privacy.deletion.eraseMessages')}
                  subtitle={t('privacy.deletion.eraseMessagesNote')}
                  leading={<IconTile icon="chatbubble-ellipses" tone="danger" />}
                  value={erasesMessages}
                  onChange={setErasesMessages}
                />
              )}
            </RowGroup>
            <DeletionEffects summary={summary} erasesMessages={erasesMessages} />
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
