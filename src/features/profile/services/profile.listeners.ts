import type { StartListening } from '@/infrastructure/store/store.types';

export function registerProfileListeners(_startListening: StartListening): void {}
