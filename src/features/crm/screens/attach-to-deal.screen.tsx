import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/header/header';
import { IconButton } from '@/components/icon-button/icon-button';
import { Screen } from '@/components/screen/screen';
import { useToast } from '@/components/toast/toast-provider';
import type { Deal } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import type { ScreenProps } from '@/navigation/route-params';

import { DealPicker } from '../components/deal-picker/deal-picker';
import { useAttachToDealMutation } from '../services/related-records.service';

export function AttachToDealScreen({ route, navigation }: ScreenProps<'AttachToDeal'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const [attachToDeal] = useAttachToDealMutation();

  const attachment = useAsyncAction(async (deal: Deal) => {
    await attachToDeal({ dealId: deal.id, target: route.params }).unwrap();
    toast.showSuccess(t('crm.attachments.attachedTo', { title: deal.title }));
    navigation.goBack();
  }, toast.showError);

  return (
    <Screen
      header={
        <StackHeader
          title={t('crm.attachments.attachToDeal')}
          actions={<IconButton icon="add" label={t('crm.deals.new')} onPress={() => navigation.push('DealEditor')} />}
        />
      }
    >
      <DealPicker onPick={attachment.run} />
    </Screen>
  );
}
