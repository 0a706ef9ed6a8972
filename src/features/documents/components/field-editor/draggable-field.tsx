import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/app-text/app-text';
import { IconButton } from '@/components/icon-button/icon-button';
import type { PageSize, SignatureField } from '@/infrastructure/api/generated/schema';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createFieldEditorStyles, TOOLBAR_SIZE } from './field-editor.styles';
import { canScaleRect, type FieldRect, moveRect, scaleRect } from '../../services/field-geometry';

const SCALE_STEP = 1.2;
const MAX_LABEL_FONT_SIZE = 12;
const MOVE_STEP = 0.02;
const MOVE_DIRECTIONS = { up: [0, -1], down: [0, 1], left: [-1, 0], right: [1, 0] } as const;

type MoveDirection = keyof typeof MOVE_DIRECTIONS;

interface DraggableFieldProps {
  field: SignatureField;
  signerName: string;
  color?: string;
  displayedPageSize: PageSize;
  isSelected: boolean;
  onSelect: () => void;
  onChange: (rect: FieldRect) => void;
  onRemove: () => void;
}

export function DraggableField(props: DraggableFieldProps) {
  const { field, signerName, color, displayedPageSize: page, isSelected, onSelect, onChange, onRemove } = props;
  const styles = useThemedStyles(createFieldEditorStyles);
  const { sizes, spacing } = useTheme();
  const { t } = useTranslation();
  const [draggedRect, setDraggedRect] = useState<FieldRect>();

  const moveByTranslation = ({ translationX, translationY }: { translationX: number; translationY: number }) =>
    moveRect(field, translationX / page.width, translationY / page.height);
  const createDragGesture = () =>
    Gesture.Pan()
      .minDistance(2)
      .runOnJS(true)
      .onBegin(onSelect)
      .onUpdate((event) => setDraggedRect(moveByTranslation(event)))
      .onEnd((event) => onChange(moveByTranslation(event)))
      .onFinalize(() => setDraggedRect(undefined));

  function moveByAction({ nativeEvent }: AccessibilityActionEvent) {
    const [directionX, directionY] = MOVE_DIRECTIONS[nativeEvent.actionName as MoveDirection];
    onChange(moveRect(field, directionX * MOVE_STEP, directionY * MOVE_STEP));
  }

  const rect = draggedRect ?? field;
  const [left, width] = [rect.x * page.width, rect.width * page.width];
  const [top, height] = [rect.y * page.height, rect.height * page.height];
  // A field is often smaller than a thumb, so a larger touch target lies below it and below its neighbours.
  const paddingX = Math.max(0, (sizes.touchTarget - width) / 2);
  const paddingY = Math.max(0, (sizes.touchTarget - height) / 2);
  const toolbarOffset = TOOLBAR_SIZE.height + spacing.md;
  // A date usually lies below a signature, so each toolbar takes the side that leaves the other field visible.
  const isToolbarBelow = field.type === 'date' ? top + height + toolbarOffset <= page.height : top < toolbarOffset;
  const toolbarPosition = {
    left: Math.max(0, Math.min(left + (width - TOOLBAR_SIZE.width) / 2, page.width - TOOLBAR_SIZE.width)),
    top: isToolbarBelow ? top + height + spacing.md : Math.max(0, top - toolbarOffset),
  };

  return (
    <>
      <GestureDetector gesture={createDragGesture()}>
        <View
          accessible
          role="button"
          aria-label={t(`pdf.fields.labels.${field.type}`, { name: signerName })}
          accessibilityActions={(Object.keys(MOVE_DIRECTIONS) as MoveDirection[]).map((name) => ({
            name,
            label: t(`pdf.fields.move.${name}`),
          }))}
          onAccessibilityAction={moveByAction}
          onAccessibilityTap={onSelect}
          style={[
            styles.fieldTarget,
            { left: left - paddingX, top: top - paddingY, width: width + 2 * paddingX, height: height + 2 * paddingY },
          ]}
        />
      </GestureDetector>
      <GestureDetector gesture={createDragGesture()}>
        <View
          aria-hidden
          style={[styles.field, isSelected && styles.selectedField, { left, top, width, height, borderColor: color }]}
        >
          <AppText
            weight="semibold"
            numberOfLines={1}
            allowFontScaling={false}
            style={{ color, fontSize: Math.min(height * 0.6, MAX_LABEL_FONT_SIZE), lineHeight: height }}
          >
            {field.type === 'date' ? t('pdf.fields.types.date') : signerName}
          </AppText>
        </View>
      </GestureDetector>
      {isSelected && !draggedRect && (
        <View style={[styles.toolbar, toolbarPosition]}>
          <IconButton
            icon="remove"
            label={t('pdf.fields.shrink')}
            isDisabled={!canScaleRect(field, 1 / SCALE_STEP)}
            onPress={() => onChange(scaleRect(field, 1 / SCALE_STEP))}
          />
          <IconButton
            icon="add"
            label={t('pdf.fields.enlarge')}
            isDisabled={!canScaleRect(field, SCALE_STEP)}
            onPress={() => onChange(scaleRect(field, SCALE_STEP))}
          />
          <IconButton icon="trash-outline" label={t('common.remove')} onPress={onRemove} />
        </View>
      )}
    </>
  );
}
