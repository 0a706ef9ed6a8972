import type { User } from '@/infrastructure/api/generated/schema';
import { i18n } from '@/infrastructure/i18n/i18n';

export function getUserName(user: User): string {
  return user.isDeleted ? i18n.t('common.deletedUser') : user.displayName;
}

/** The first word of the name, as in "Waiting for Nina". */
export function getShortUserName(user: User): string {
  return user.isDeleted ? getUserName(user) : (user.displayName.split(' ')[0] ?? '');
}
