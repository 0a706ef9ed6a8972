import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/header/header';
import { PagedList } from '@/components/paged-list/paged-list';
import { Screen } from '@/components/screen/screen';
import type { ScreenProps } from '@/navigation/route-params';

import { SharedFileRow } from '../components/shared-file-row/shared-file-row';
import { useListChatFilesInfiniteQuery } from '../services/chat-info.service';

export function ChatFilesScreen({ route }: ScreenProps<'ChatFiles'>) {
  const { t } = useTranslation();
  const query = useListChatFilesInfiniteQuery(route.params.chatId);

  return (
    <Screen header={<StackHeader title={t('chats.info.files')} />}>
      <PagedList
        query={query}
        skeleton="rows"
        emptyState={{
          icon: 'document-attach',
          title: t('chats.info.noFilesTitle'),
          description: t('chats.info.noFilesDescription'),
        }}
        renderItem={({ item }) => <SharedFileRow key={item.id} message={item} />}
      />
    </Screen>
  );
}
