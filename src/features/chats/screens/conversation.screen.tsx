import { StackHeader } from '@/components/header/header';
import { QueryState } from '@/components/query-state/query-state';
import { Screen } from '@/components/screen/screen';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import type { ScreenProps } from '@/navigation/route-params';

import { Conversation } from '../components/conversation/conversation';
import { useChat } from '../hooks/use-chat.hook';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { chatId, sequence } = route.params;
  const query = useChat(chatId);

  if (query.currentData && !hasErrorCode(query.error, 'not_found')) {
    return <Conversation key={`${chatId}:${sequence}`} chat={query.currentData} markedSequence={sequence} />;
  }

  return (
    <Screen header={<StackHeader />}>
      <QueryState query={query} skeleton="bubbles">
        {() => null}
      </QueryState>
    </Screen>
  );
}
