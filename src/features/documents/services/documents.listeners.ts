import type { StartListening } from '@/infrastructure/store/store.types';

export function registerDocumentListeners(_startListening: StartListening): void {}
