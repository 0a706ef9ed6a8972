import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { memoizeRow } from '@/components/memoize-row/memoize-row';
import { Touchable } from '@/components/touchable/touchable';
import { getChatTitle } from '@/domains/chats/chat-title';
import { ChatAvatar } from '@/domains/chats/components/chat-avatar/chat-avatar';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import { getShortUserName } from '@/domains/users/user-names';
import type { ChatLabel, ChatSearchResult, MessageSearchResult } from '@/infrastructure/api/generated/schema';
import { formatListTime } from '@/infrastructure/i18n/formatters';
import { useThemedStyles } from '@/styles/theme.context';

import { createResultRowStyles } from './result-rows.styles';
import { HighlightedText } from '../highlighted-text/highlighted-text';

interface ResultRowProps {
  testID: string;
  chat: ChatLabel;
  title: ReactNode;
  time?: string;
  onPress: () => void;
  children: ReactNode;
}

function ResultRow({ testID, chat, title, time, onPress, children }: ResultRowProps) {
  const styles = useThemedStyles(createResultRowStyles);

  return (
    <Touchable testID={testID} onPress={() => onPress()} style={styles.row}>
      <ChatAvatar chat={chat} size={40} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText weight="semibold" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {time}
          </AppText>
        </View>
        {children}
      </View>
    </Touchable>
  );
}

export function ChatResultRow({ result, onPress }: { result: ChatSearchResult; onPress: () => void }) {
  const { t } = useTranslation();
  const { chat, nameSegments, companySegments } = result;
  const chatType = t(chat.peer ? 'search.results.directChat' : 'search.results.group');

  return (
    <ResultRow testID="chat-result" chat={chat} title={<HighlightedText segments={nameSegments} />} onPress={onPress}>
      <AppText color="mutedText" numberOfLines={1}>
        {companySegments.length > 0 ? <HighlightedText segments={companySegments} /> : chatType}
      </AppText>
    </ResultRow>
  );
}

interface MessageResultRowProps {
  result: MessageSearchResult;
  onOpen: (chatId: string, sequence: number) => void;
}

export const MessageResultRow = memoizeRow(function MessageResultRow({ result, onOpen }: MessageResultRowProps) {
  const { t } = useTranslation();
  const { chat, sender, sentAt, textSegments, file } = result;
  const senderName = sender.id === useCurrentUser().id ? t('common.you') : getShortUserName(sender);
  const senderPrefix = <AppText color="mutedText">{senderName}: </AppText>;
  const hasText = textSegments.length > 0;

  return (
    <ResultRow
      testID="message-result"
      chat={chat}
      title={getChatTitle(chat)}
      time={formatListTime(sentAt)}
      onPress={() => onOpen(chat.id, result.sequence)}
    >
      {hasText && (
        <AppText numberOfLines={textSegments.some((segment) => segment.isMatch) ? 4 : 1}>
          {senderPrefix}
          <HighlightedText segments={textSegments} />
        </AppText>
      )}
      {file && (
        <AppText numberOfLines={file.nameSegments.some((segment) => segment.isMatch) ? 4 : 1}>
          {!hasText && senderPrefix}
          <AppText weight="semibold" color="primary">
            {(file.extension || t('search.results.file')).toUpperCase()}{' '}
          </AppText>
          <HighlightedText segments={file.nameSegments} />
        </AppText>
      )}
    </ResultRow>
  );
});
