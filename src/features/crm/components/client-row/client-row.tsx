import { ListRow } from '@/components/list-row/list-row';
import { memoizeRow } from '@/components/memoize-row/memoize-row';
import type { ClientSummary } from '@/infrastructure/api/generated/schema';

import { ClientAvatar } from '../client-avatar/client-avatar';

interface ClientRowProps {
  client: ClientSummary;
  onPress?: (clientId: string) => void;
}

export const ClientRow = memoizeRow(function ClientRow({ client, onPress }: ClientRowProps) {
  const company = client.company === client.name ? '' : client.company;

  return (
    <ListRow
      title={client.name}
      subtitle={company || client.email || client.phone}
      leading={<ClientAvatar client={client} />}
      onPress={onPress && (() => onPress(client.id))}
    />
  );
});
