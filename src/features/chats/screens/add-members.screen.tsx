import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { StackHeader } from '@/components/header/header';
import { Notice } from '@/components/notice/notice';
import { Screen, ScreenFooter } from '@/components/screen/screen';
import { useToast } from '@/components/toast/toast-provider';
import { ContactPicker } from '@/domains/contacts/components/contact-picker/contact-picker';
import type { User } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import type { ScreenProps } from '@/navigation/route-params';

import { useChat } from '../hooks/use-chat.hook';
import { useSelection } from '../hooks/use-selection.hook';
import { useAddGroupMembersMutation } from '../services/groups.service';

export function AddMembersScreen({ navigation, route }: ScreenProps<'AddMembers'>) {
  const { chatId } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const memberIds = useChat(chatId).currentData?.memberIds;
  const { selectedItems, selectedIds, toggleItem } = useSelection<User>();
  const [addGroupMembers] = useAddGroupMembersMutation();

  const addition = useAsyncAction(async () => {
    await addGroupMembers({ chatId, userIds: selectedIds }).unwrap();
    navigation.goBack();
  }, toast.showError);

  return (
    <Screen
      header={<StackHeader title={t('chats.group.addMembers')} />}
      footer={
        <ScreenFooter
          primaryAction={
            <Button
              label={t('chats.group.addCount', { count: selectedIds.length })}
              isDisabled={selectedIds.length === 0}
              isLoading={addition.isRunning}
              onPress={addition.run}
            />
          }
        >
          <Notice message={t('chats.group.historyNotice')} />
        </ScreenFooter>
      }
    >
      <ContactPicker selectedUsers={selectedItems} excludedUserIds={memberIds} onPickUser={toggleItem} />
    </Screen>
  );
}
