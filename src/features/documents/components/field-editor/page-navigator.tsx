import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { IconButton } from '@/components/icon-button/icon-button';
import { Touchable } from '@/components/touchable/touchable';
import { useThemedStyles } from '@/styles/theme.context';

import { createFieldEditorStyles } from './field-editor.styles';
import { PagePickerSheet, type PageSelectionProps } from '../page-picker-sheet/page-picker-sheet';

export function PageNavigator(props: PageSelectionProps) {
  const { pageNumber, pageCount, onChange } = props;
  const styles = useThemedStyles(createFieldEditorStyles);
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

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

  return (
    <View style={styles.navigator}>
      {renderButton('play-skip-back', t('pdf.fields.firstPage'), 1)}
      {renderButton('chevron-back', t('pdf.fields.previousPage'), pageNumber - 1)}
      <Touchable onPress={() => setIsPickerOpen(true)} style={styles.pagePosition}>
        <AppText variant="label" weight="semibold" color="primary" align="center">
          {t('pdf.viewer.pagePosition', { pageNumber, pageCount })}
        </AppText>
      </Touchable>
      {renderButton('chevron-forward', t('pdf.fields.nextPage'), pageNumber + 1)}
      {renderButton('play-skip-forward', t('pdf.fields.lastPage'), pageCount)}

      <PagePickerSheet {...props} isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </View>
  );
}
