import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Chip, ChipRow } from '@/components/chip/chip';
import { getChatTitle } from '@/domains/chats/chat-title';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import { getShortUserName } from '@/domains/users/user-names';

import { formatDateRange } from '../../services/date-range';
import type { SearchFilters } from '../../services/search-filters';
import { ChatOptions } from '../chat-options/chat-options';
import { DateOptions } from '../date-options/date-options';
import { SenderOptions } from '../sender-options/sender-options';

type SheetName = 'sender' | 'chat' | 'date';

interface FilterBarProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { sender, chat, dateRange, hasFile, hasLink } = filters;
  const senderName = sender && (sender.id === currentUser.id ? t('common.you') : getShortUserName(sender));

  function closeSheet() {
    setOpenSheet(null);
  }

  function updateFilters(changes: SearchFilters) {
    onChange({ ...filters, ...changes });
    closeSheet();
  }

  function renderSheetChip(sheetName: SheetName, selectedLabel: string | undefined) {
    return (
      <Chip
        label={selectedLabel ?? t(`search.filters.${sheetName}`)}
        trailingIcon="chevron-down"
        isSelected={selectedLabel !== undefined}
        onPress={() => setOpenSheet(sheetName)}
      />
    );
  }

  return (
    <>
      <ChipRow>
        {renderSheetChip('sender', sender && t('search.filters.selectedSender', { name: senderName }))}
        {renderSheetChip('chat', chat && t('search.filters.selectedChat', { name: getChatTitle(chat) }))}
        {renderSheetChip('date', dateRange && formatDateRange(dateRange))}
        <Chip
          label={t('search.filters.hasFile')}
          icon="attach"
          isSelected={hasFile}
          onPress={() => updateFilters({ hasFile: !hasFile })}
        />
        <Chip
          label={t('search.filters.hasLink')}
          icon="link"
          isSelected={hasLink}
          onPress={() => updateFilters({ hasLink: !hasLink })}
        />
      </ChipRow>
      <BottomSheet
        isOpen={openSheet === 'sender'}
        isScrollable={false}
        title={t('search.filters.senderTitle')}
        onClose={closeSheet}
      >
        <SenderOptions value={sender} chatId={chat?.id} onChange={(value) => updateFilters({ sender: value })} />
      </BottomSheet>
      <BottomSheet
        isOpen={openSheet === 'chat'}
        isScrollable={false}
        title={t('search.filters.chatTitle')}
        onClose={closeSheet}
      >
        <ChatOptions value={chat} onChange={(value) => updateFilters({ chat: value })} />
      </BottomSheet>
      <BottomSheet isOpen={openSheet === 'date'} title={t('search.dates.title')} onClose={closeSheet}>
        <DateOptions value={dateRange} onChange={(value) => updateFilters({ dateRange: value })} />
      </BottomSheet>
    </>
  );
}
