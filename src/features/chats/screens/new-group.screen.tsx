import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { StackHeader } from '@/components/header/header';
import { Screen, ScreenFooter } from '@/components/screen/screen';
import { ContactPicker } from '@/domains/contacts/components/contact-picker/contact-picker';
import type { User } from '@/infrastructure/api/generated/schema';
import type { ScreenProps } from '@/navigation/route-params';

import { GroupTitleSheet } from '../components/group-title-sheet/group-title-sheet';
import { useSelection } from '../hooks/use-selection.hook';
import { useCreateGroupMutation } from '../services/groups.service';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const { t } = useTranslation();
  const { selectedItems, selectedIds, toggleItem } = useSelection<User>();
  const [clientKey] = useState(randomUUID);
  const [isNaming, setIsNaming] = useState(false);
  const [createGroup, { data: group }] = useCreateGroupMutation();

  function openCreatedGroup() {
    if (!group) return;
    navigation.popToTop();
    navigation.navigate('Conversation', { chatId: group.id });
  }

  return (
    <Screen
      header={<StackHeader title={t('chats.group.new')} />}
      footer={
        <ScreenFooter
          primaryAction={
            <Button
              label={t('chats.group.continueWith', { count: selectedIds.length })}
              isDisabled={selectedIds.length === 0}
              onPress={() => setIsNaming(true)}
            />
          }
        />
      }
    >
      <ContactPicker selectedUsers={selectedItems} onPickUser={toggleItem} />
      <GroupTitleSheet
        isOpen={isNaming}
        sheetTitle={t('chats.group.nameTitle')}
        submitLabel={t('chats.group.create')}
        onSubmit={(title) => createGroup({ clientKey, title, userIds: selectedIds }).unwrap()}
        onClose={() => setIsNaming(false)}
        onHidden={openCreatedGroup}
      />
    </Screen>
  );
}
