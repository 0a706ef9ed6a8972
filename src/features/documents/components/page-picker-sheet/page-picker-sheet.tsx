import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Touchable } from '@/components/touchable/touchable';
import type { SignatureField } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { createPagePickerSheetStyles } from './page-picker-sheet.styles';

const COLUMN_COUNT = 4;

export interface PageSelectionProps {
  pageNumber: number;
  pageCount: number;
  fields: SignatureField[];
  onChange: (pageNumber: number) => void;
}

interface PagePickerSheetProps extends PageSelectionProps {
  isOpen: boolean;
  onClose: () => void;
}

/** A grid of the page numbers, each with its count of fields. It opens at the current page. */
export function PagePickerSheet({
  pageNumber: currentPageNumber,
  pageCount,
  fields,
  isOpen,
  onChange,
  onClose,
}: PagePickerSheetProps) {
  const styles = useThemedStyles(createPagePickerSheetStyles);
  const { t } = useTranslation();

  function renderPage(pageNumber: number) {
    const fieldCount = fields.filter((field) => field.pageNumber === pageNumber).length;
    const fieldCountLabel = fieldCount > 0 && t('pdf.fields.fieldCount', { count: fieldCount });
    const isCurrent = pageNumber === currentPageNumber;
    return (
      <Touchable
        role="radio"
        aria-checked={isCurrent}
        aria-label={[t('pdf.fields.page', { pageNumber }), fieldCountLabel].filter(Boolean).join(', ')}
        onPress={() => {
          onChange(pageNumber);
          onClose();
        }}
        style={[styles.page, isCurrent && styles.currentPage]}
      >
        <AppText variant="subheading" color={isCurrent ? 'primary' : 'text'}>
          {pageNumber}
        </AppText>
        {fieldCountLabel ? (
          <AppText variant="caption" weight="semibold" color="primary" align="center">
            {fieldCountLabel}
          </AppText>
        ) : null}
      </Touchable>
    );
  }

  return (
    <BottomSheet isOpen={isOpen} isScrollable={false} title={t('pdf.fields.goToPage')} onClose={onClose}>
      <FlashList
        data={Array.from({ length: pageCount }, (_value, index) => index + 1)}
        numColumns={COLUMN_COUNT}
        initialScrollIndex={currentPageNumber - 1}
        renderItem={({ item }) => renderPage(item)}
        contentContainerStyle={styles.grid}
      />
    </BottomSheet>
  );
}
