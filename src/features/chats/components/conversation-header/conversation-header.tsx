import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { StackHeader } from '@/components/header/header';
import { IconButton } from '@/components/icon-button/icon-button';
import { Touchable } from '@/components/touchable/touchable';
import { getChatSubtitle, getChatTitle } from '@/domains/chats/chat-title';
import { ChatAvatar } from '@/domains/chats/components/chat-avatar/chat-avatar';
import { ConversationSearchBar } from '@/domains/search/components/conversation-search-bar/conversation-search-bar';
import type { Chat } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { MAX_FONT_SCALES } from '@/styles/theme';
import { useThemedStyles } from '@/styles/theme.context';

import { createConversationHeaderStyles } from './conversation-header.styles';

interface ConversationHeaderProps {
  chat: Chat;
  onJumpToMessage: (sequence: number) => void;
  onClearMark: () => void;
}

export function ConversationHeader({ chat, onJumpToMessage, onClearMark }: ConversationHeaderProps) {
  const styles = useThemedStyles(createConversationHeaderStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSearching, setIsSearching] = useState(false);
  const subtitle = getChatSubtitle(chat);

  function openChatInfo() {
    navigation.navigate('ChatInfo', { chatId: chat.id });
  }

  function closeSearch() {
    setIsSearching(false);
    onClearMark();
  }

  function markMatch(sequence: number | undefined) {
    if (sequence === undefined) onClearMark();
    else onJumpToMessage(sequence);
  }

  if (isSearching) return <ConversationSearchBar chatId={chat.id} onSelectMatch={markMatch} onClose={closeSearch} />;

  return (
    <StackHeader
      title={
        <Touchable onPress={openChatInfo} style={styles.summary}>
          <ChatAvatar chat={chat} size={38} />
          <View style={styles.text}>
            <AppText variant="title" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
              {getChatTitle(chat)}
            </AppText>
            {subtitle !== '' && (
              <AppText
                variant="secondary"
                color="mutedText"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
              >
                {subtitle}
              </AppText>
            )}
          </View>
        </Touchable>
      }
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t('chats.conversation.search')}
            onPress={() => setIsSearching(true)}
          />
          <IconButton icon="ellipsis-horizontal" label={t('chats.info.title')} onPress={openChatInfo} />
        </>
      }
    />
  );
}
