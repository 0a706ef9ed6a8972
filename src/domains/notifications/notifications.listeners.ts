import type { StartListening } from '@/infrastructure/store/store.types';

export function registerNotificationListeners(_startListening: StartListening): void {}
