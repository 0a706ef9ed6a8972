import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/header/header';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { Screen } from '@/components/screen/screen';
import { useToast } from '@/components/toast/toast-provider';
import { useOpenDirectChatMutation } from '@/domains/chats/chats.service';
import { ContactPicker } from '@/domains/contacts/components/contact-picker/contact-picker';
import type { User } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import type { ScreenProps } from '@/navigation/route-params';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const [openDirectChat] = useOpenDirectChatMutation();

  const chatOpening = useAsyncAction(async (user: User) => {
    const chat = await openDirectChat({ userId: user.id }).unwrap();
    navigation.replace('Conversation', { chatId: chat.id });
  }, toast.showError);

  return (
    <Screen header={<StackHeader title={t('chats.newChat')} />}>
      <ContactPicker
        onPickUser={chatOpening.run}
        header={
          <ListRow
            title={t('chats.group.new')}
            titleColor="primary"
            leading={<IconTile icon="people" size={44} />}
            trailing={null}
            onPress={() => navigation.navigate('NewGroup')}
          />
        }
      />
    </Screen>
  );
}
