import { Avatar } from '@/components/avatar/avatar';
import type { User } from '@/infrastructure/api/generated/schema';

export function UserAvatar({ user, size }: { user: User; size?: number }) {
  return <Avatar id={user.id} name={user.isDeleted ? '' : user.displayName} imagePath={user.avatarUrl} size={size} />;
}
