import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Button } from '@/components/button/button';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createSignatureInputStyles } from './signature-input.styles';
import { StrokePath } from './stroke-path';
import {
  CANVAS_SIZE,
  convertToCanvasPoint,
  createStrokePath,
  extendStroke,
  isDrawingLargeEnough,
  startStroke,
  type Strokes,
} from '../../services/signature-strokes';

interface DrawingSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Receives undefined when the user chooses their typed name. */
  onSubmit: (strokes?: Strokes) => void;
}

export function DrawingSheet({ isOpen, onClose, onSubmit }: DrawingSheetProps) {
  const styles = useThemedStyles(createSignatureInputStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [strokes, setStrokes] = useState<Strokes>([]);
  const [padWidth, setPadWidth] = useState(CANVAS_SIZE.width);

  const drawGesture = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin((touch) => setStrokes((current) => startStroke(current, convertToCanvasPoint(touch, padWidth))))
    .onUpdate((touch) => setStrokes((current) => extendStroke(current, convertToCanvasPoint(touch, padWidth))));

  function submitSignature(chosenStrokes?: Strokes) {
    onSubmit(chosenStrokes);
    onClose();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('pdf.signature.drawTitle')}
      description={t('pdf.signature.drawDescription')}
      onClose={onClose}
    >
      <View style={styles.padFrame}>
        <GestureDetector gesture={drawGesture}>
          <View
            accessible
            role="img"
            aria-label={t('pdf.signature.padLabel')}
            onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
            style={styles.pad}
          >
            <View style={styles.baseline} />
            <Svg viewBox={`0 0 ${CANVAS_SIZE.width} ${CANVAS_SIZE.height}`} style={StyleSheet.absoluteFill}>
              <StrokePath path={createStrokePath(strokes)} color={colors.ink} />
            </Svg>
          </View>
        </GestureDetector>
      </View>
      <View style={styles.padActions}>
        <Button
          isCompact
          variant="text"
          icon="arrow-undo-outline"
          label={t('pdf.signature.undo')}
          isDisabled={strokes.length === 0}
          onPress={() => setStrokes(strokes.slice(0, -1))}
        />
        <Button
          isCompact
          variant="text"
          icon="trash-outline"
          label={t('common.clear')}
          isDisabled={strokes.length === 0}
          onPress={() => setStrokes([])}
        />
      </View>
      <Button
        label={t('pdf.signature.useDrawing')}
        isDisabled={!isDrawingLargeEnough(strokes)}
        onPress={() => submitSignature(strokes)}
      />
      <Button variant="secondary" label={t('pdf.signature.useTypedName')} onPress={() => submitSignature()} />
    </BottomSheet>
  );
}
