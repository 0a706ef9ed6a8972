import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { Section } from '@/components/section/section';
import { flattenPages } from '@/infrastructure/api/pagination';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useListChatFilesInfiniteQuery } from '../../services/chat-info.service';
import { SharedFileRow } from '../shared-file-row/shared-file-row';

const RECENT_FILE_COUNT = 3;

export function RecentFiles({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data } = useListChatFilesInfiniteQuery(chatId);
  const messages = flattenPages(data);
  const seeAllAction = { label: t('chats.info.seeAll'), onPress: () => navigation.navigate('ChatFiles', { chatId }) };
  if (!data) return null;

  return (
    <Section title={t('chats.info.files')} action={messages.length > RECENT_FILE_COUNT ? seeAllAction : undefined}>
      <RowGroup>
        {messages.slice(0, RECENT_FILE_COUNT).map((message) => (
          <SharedFileRow key={message.id} message={message} />
        ))}
        {messages.length === 0 && (
          <ListRow
            title={t('chats.info.noFilesTitle')}
            subtitle={t('chats.info.noFilesDescription')}
            leading={<IconTile icon="document-attach" tone="neutral" />}
          />
        )}
      </RowGroup>
    </Section>
  );
}
