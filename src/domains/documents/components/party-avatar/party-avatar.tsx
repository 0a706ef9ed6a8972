import { Avatar } from '@/components/avatar/avatar';
import type { Party } from '@/infrastructure/api/generated/schema';

export function PartyAvatar({ party, size }: { party: Party; size?: number }) {
  return (
    <Avatar
      id={party.user?.id ?? party.email}
      name={party.name || party.email}
      imagePath={party.user?.avatarUrl}
      size={size}
    />
  );
}
