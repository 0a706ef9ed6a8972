import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { RowGroup } from '@/components/card/card';
import { StackHeader } from '@/components/header/header';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { QueryState } from '@/components/query-state/query-state';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { SwitchRow } from '@/components/switch-row/switch-row';
import { useToast } from '@/components/toast/toast-provider';
import { getChatSubtitle, getChatTitle } from '@/domains/chats/chat-title';
import { ChatAvatar } from '@/domains/chats/components/chat-avatar/chat-avatar';
import type { Chat } from '@/infrastructure/api/generated/schema';
import type { ScreenProps } from '@/navigation/route-params';
import { useThemedStyles } from '@/styles/theme.context';

import { createChatInfoScreenStyles } from './chat-info.screen.styles';
import { GroupActions } from '../components/chat-info/group-actions';
import { GroupMembers } from '../components/chat-info/group-members';
import { PeerActions } from '../components/chat-info/peer-actions';
import { RecentFiles } from '../components/chat-info/recent-files';
import { useChat } from '../hooks/use-chat.hook';
import { useSetChatMutedMutation } from '../services/chat-info.service';

export function ChatInfoScreen({ navigation, route }: ScreenProps<'ChatInfo'>) {
  const { chatId } = route.params;
  const styles = useThemedStyles(createChatInfoScreenStyles);
  const { t } = useTranslation();
  const toast = useToast();
  const query = useChat(chatId);
  const [setChatMuted] = useSetChatMutedMutation();

  function renderChat(chat: Chat) {
    const peer = chat.peer?.isDeleted ? null : chat.peer;
    return (
      <ScreenScrollView>
        <View style={styles.summary}>
          <ChatAvatar chat={chat} size={88} />
          <AppText role="heading" variant="heading" align="center" style={styles.title}>
            {getChatTitle(chat)}
          </AppText>
          <AppText color="mutedText" align="center">
            {getChatSubtitle(chat)}
          </AppText>
        </View>
        <RowGroup>
          <SwitchRow
            title={t('chats.info.mute')}
            leading={<IconTile icon="notifications-off" tone="neutral" />}
            subtitle={t('chats.info.muteDescription')}
            value={chat.isMuted}
            onChange={(isMuted) => setChatMuted({ chatId, isMuted }).unwrap().catch(toast.showError)}
          />
          {peer && (
            <ListRow
              title={t('chats.info.clientCard')}
              subtitle={t('chats.info.clientCardDescription')}
              leading={<IconTile icon="person" />}
              onPress={() => navigation.navigate('ClientDetail', { userId: peer.id })}
            />
          )}
          <ListRow
            title={t('chats.info.attachToDeal')}
            leading={<IconTile icon="briefcase" tone="warning" />}
            onPress={() => navigation.navigate('AttachToDeal', { chatId })}
          />
        </RowGroup>
        <RecentFiles chatId={chatId} />
        {chat.type === 'group' && <GroupMembers chat={chat} />}
        {chat.type === 'group' && <GroupActions chat={chat} />}
        {peer && <PeerActions peer={peer} />}
      </ScreenScrollView>
    );
  }

  return (
    <Screen background="grouped" header={<StackHeader title={t('chats.info.title')} />}>
      <QueryState query={query} skeleton="cards">
        {renderChat}
      </QueryState>
    </Screen>
  );
}
