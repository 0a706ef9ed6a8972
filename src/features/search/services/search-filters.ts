import type { MessageSearchParams } from '@/domains/search/search.service';
import type { ChatLabel, User } from '@/infrastructure/api/generated/schema';

import { type DateRange, formatApiDate } from './date-range';

export interface SearchFilters {
  sender?: User;
  chat?: ChatLabel;
  dateRange?: DateRange;
  hasFile?: boolean;
  hasLink?: boolean;
}

export function hasActiveFilter(filters: SearchFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function createSearchParams(query: string, filters: SearchFilters): MessageSearchParams {
  const { sender, chat, dateRange, hasFile = false, hasLink = false } = filters;
  return {
    query,
    senderId: sender?.id,
    chatId: chat?.id,
    fromDate: dateRange?.firstDay && formatApiDate(dateRange.firstDay),
    toDate: dateRange?.lastDay && formatApiDate(dateRange.lastDay),
    hasFile,
    hasLink,
  };
}
