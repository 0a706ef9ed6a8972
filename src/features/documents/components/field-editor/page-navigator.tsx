import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Icon } from '@/components/icon/icon';
import { IconButton } from '@/components/icon-button/icon-button';
import { ListRow } from '@/components/list-row/list-row';
import { Touchable } from '@/components/touchable/touchable';
import type { SignatureField } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { createFieldEditorStyles } from './field-editor.styles';

interface PageNavigatorProps {
  pageNumber: number;
  pageCount: number;
  fields: SignatureField[];
  onChange: (pageNumber: number) => void;
}

export function PageNavigator({ pageNumber, pageCount, fields, onChange }: PageNavigatorProps) {
  const styles = useThemedStyles(createFieldEditorStyles);
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);

  function renderButton(
    icon: 'play-skip-back' | 'chevron-back' | 'chevron-forward' | 'play-skip-forward',
    label: string,
    target: number,
  ) {
    const isDisabled = target === pageNumber || target < 1 || target > pageCount;
    return (
      <IconButton icon={`${icon}-outline`} label={label} isDisabled={isDisabled} onPress={() => onChange(target)} />
    );
  }

  function renderPageRow(rowPageNumber: number) {
    const fieldCount = fields.filter((field) => field.pageNumber === rowPageNumber).length;
    const isCurrent = rowPageNumber === pageNumber;
    return (
      <ListRow
        title={t('pdf.fields.page', { pageNumber: rowPageNumber })}
        subtitle={fieldCount > 0 ? t('pdf.fields.fieldCount', { count: fieldCount }) : undefined}
        selection={{ role: 'radio', isChecked: isCurrent }}
        trailing={isCurrent ? <Icon name="checkmark" /> : null}
        onPress={() => {
          onChange(rowPageNumber);
          setIsListOpen(false);
        }}
      />
    );
  }

  return (
    <View style={styles.navigator}>
      {renderButton('play-skip-back', t('pdf.fields.firstPage'), 1)}
      {renderButton('chevron-back', t('pdf.fields.previousPage'), pageNumber - 1)}
      <Touchable onPress={() => setIsListOpen(true)} style={styles.pagePosition}>
        <AppText variant="label" weight="semibold" color="primary" align="center">
          {t('pdf.viewer.pagePosition', { pageNumber, pageCount })}
        </AppText>
      </Touchable>
      {renderButton('chevron-forward', t('pdf.fields.nextPage'), pageNumber + 1)}
      {renderButton('play-skip-forward', t('pdf.fields.lastPage'), pageCount)}

      <BottomSheet
        isOpen={isListOpen}
        isScrollable={false}
        title={t('pdf.fields.goToPage')}
        onClose={() => setIsListOpen(false)}
      >
        <FlashList
          data={Array.from({ length: pageCount }, (_value, index) => index + 1)}
          renderItem={({ item }) => renderPageRow(item)}
        />
      </BottomSheet>
    </View>
  );
}
