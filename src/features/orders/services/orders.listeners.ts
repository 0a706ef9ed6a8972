import type { StartListening } from '@/infrastructure/store/store.types';

export function registerOrderListeners(_startListening: StartListening): void {}
