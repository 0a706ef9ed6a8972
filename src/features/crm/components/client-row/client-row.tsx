import { ListRow } from '@/components/list-row/list-row';
import type { ClientSummary } from '@/infrastructure/api/generated/schema';

import { ClientAvatar } from '../client-avatar/client-avatar';

export function ClientRow({ client, onPress }: { client: ClientSummary; onPress?: () => void }) {
  const company = client.company === client.name ? '' : client.company;

  return (
    <ListRow
      title={client.name}
      subtitle={company || client.email || client.phone}
      leading={<ClientAvatar client={client} />}
      onPress={onPress}
    />
  );
}
