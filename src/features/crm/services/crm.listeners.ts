import type { StartListening } from '@/infrastructure/store/store.types';

export function registerCrmListeners(_startListening: StartListening): void {}
