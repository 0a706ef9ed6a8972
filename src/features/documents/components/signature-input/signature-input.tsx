import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/app-text/app-text';
import { Notice } from '@/components/notice/notice';
import { Touchable } from '@/components/touchable/touchable';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { DrawingSheet } from './drawing-sheet';
import { PrintedNameSheet } from './printed-name-sheet';
import { createSignatureInputStyles } from './signature-input.styles';
import { StrokePath } from './stroke-path';
import type { Signature } from '../../services/saved-signature.slice';
import { createDrawing } from '../../services/signature-strokes';

interface SignatureInputProps {
  name: string;
  /** The PDF fonts cannot print `name`, so signing needs `value.printedName`. */
  needsPrintedName: boolean;
  value: Signature;
  onChange: (signature: Signature) => void;
}

/** Shows the signature that the user is about to apply: their typed name, or a drawing. */
export function SignatureInput({ name, needsPrintedName, value, onChange }: SignatureInputProps) {
  const styles = useThemedStyles(createSignatureInputStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'drawing' | 'printedName'>();
  const drawing = value.strokes && createDrawing(value.strokes);
  const printedName = needsPrintedName ? value.printedName : undefined;

  return (
    <>
      {needsPrintedName && (
        <Notice
          tone={printedName ? 'primary' : 'warning'}
          icon="language-outline"
          message={printedName ? t('pdf.signature.printedAs', { name: printedName }) : t('pdf.signature.unprintable')}
          action={{
            label: t(printedName ? 'common.edit' : 'pdf.signature.spell'),
            onPress: () => setOpenSheet('printedName'),
          }}
        />
      )}
      <View style={styles.row}>
        {drawing ? (
          <View accessible role="img" aria-label={t('pdf.signature.drawnLabel')} style={styles.drawing}>
            <Svg width="100%" height="100%" viewBox={drawing.viewBox} preserveAspectRatio="xMinYMid meet">
              <StrokePath path={drawing.path} color={colors.primary} />
            </Svg>
          </View>
        ) : (
          <AppText
            weight="signature"
            color="primary"
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
            style={styles.name}
          >
            {printedName ?? name}
          </AppText>
        )}
        <Touchable onPress={() => setOpenSheet('drawing')} style={styles.action}>
          <AppText variant="secondary" weight="semibold" color="primary" align="right">
            {t(drawing ? 'pdf.signature.change' : 'pdf.signature.drawInstead')}
          </AppText>
        </Touchable>
      </View>

      <DrawingSheet
        isOpen={openSheet === 'drawing'}
        onClose={() => setOpenSheet(undefined)}
        onSubmit={(strokes) => onChange({ ...value, strokes })}
      />
      <PrintedNameSheet
        isOpen={openSheet === 'printedName'}
        initialName={value.printedName ?? ''}
        onClose={() => setOpenSheet(undefined)}
        onSubmit={(spelling) => onChange({ ...value, printedName: spelling })}
      />
    </>
  );
}
