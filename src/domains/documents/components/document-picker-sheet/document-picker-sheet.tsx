import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Icon } from '@/components/icon/icon';
import { PagedList } from '@/components/paged-list/paged-list';
import { ScreenToolbar } from '@/components/screen/screen';
import { SearchField } from '@/components/search-field/search-field';
import { useSearchField } from '@/components/search-field/use-search-field.hook';
import { DocumentRow } from '@/domains/documents/components/document-row/document-row';
import { useListDocumentsInfiniteQuery } from '@/domains/documents/documents.service';
import type { DocumentSummary } from '@/infrastructure/api/generated/schema';

interface DocumentPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The sheet closes by itself after it. */
  onPick: (document: DocumentSummary) => void;
  /** These documents show a tick. */
  selectedIds?: string[];
}

function DocumentOptions({ onClose, onPick, selectedIds = [] }: Omit<DocumentPickerSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const { query: search, fieldProps } = useSearchField();
  const query = useListDocumentsInfiniteQuery({ filter: 'all', search });

  return (
    <>
      <ScreenToolbar>
        <SearchField placeholder={t('documents.searchPlaceholder')} {...fieldProps} />
      </ScreenToolbar>
      <PagedList
        query={query}
        skeleton="rows"
        emptyState={
          search
            ? { icon: 'search', title: t('states.noResultsTitle'), description: t('states.noResultsDescription') }
            : {
                icon: 'document-text',
                title: t('documents.empty.all.title'),
                description: t('documents.picker.emptyDescription'),
              }
        }
        renderItem={({ item }) => (
          <DocumentRow
            document={item}
            trailing={selectedIds.includes(item.id) ? <Icon name="checkmark-circle" /> : null}
            onPress={() => {
              onPick(item);
              onClose();
            }}
          />
        )}
      />
    </>
  );
}

export function DocumentPickerSheet({ isOpen, ...optionProps }: DocumentPickerSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet isOpen={isOpen} title={t('documents.picker.title')} isScrollable={false} onClose={optionProps.onClose}>
      <DocumentOptions {...optionProps} />
    </BottomSheet>
  );
}
