import { Avatar } from '@/components/avatar/avatar';
import type { ClientSummary } from '@/infrastructure/api/generated/schema';

/** A linked client has the photo and the colour of their account, with the initials of the owner's name for them. */
export function ClientAvatar({ client: { id, name, linkedUser }, size }: { client: ClientSummary; size?: number }) {
  return <Avatar id={linkedUser?.id ?? id} name={name} imagePath={linkedUser?.avatarUrl} size={size} />;
}
