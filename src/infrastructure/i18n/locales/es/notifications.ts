import type { Translation } from '../../translation.types';
import type * as en from '../en/notifications';

export const notifications: Translation<typeof en.notifications> = { title: 'Notificaciones' };

export const notificationsErrors: Translation<typeof en.notificationsErrors> = {};
