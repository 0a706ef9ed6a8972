import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { getPartyName } from '@/domains/documents/party-names';
import type { PageSize, PdfPreview, Signer } from '@/infrastructure/api/generated/schema';
import { avatarColors } from '@/styles/palette';
import { useThemedStyles } from '@/styles/theme.context';

import { DraggableField } from './draggable-field';
import { createFieldEditorStyles } from './field-editor.styles';
import { PageImage } from './page-image';
import type { FieldPlacements } from '../../hooks/use-field-placements.hook';

interface FieldPageProps {
  preview: PdfPreview;
  pageNumber: number;
  signers: Signer[];
  placements: FieldPlacements;
  /** Receives the signer of the field that the user touches. */
  onSignerSelect: (requestId: string) => void;
  /** Receives the middle of the page's visible part, as a fraction of its height. */
  onVisibleCenterChange: (centerY: number) => void;
}

/** One page at the screen's width, with its fields. */
export function FieldPage({
  preview,
  pageNumber,
  signers,
  placements,
  onSignerSelect,
  onVisibleCenterChange,
}: FieldPageProps) {
  const styles = useThemedStyles(createFieldEditorStyles);
  const { t } = useTranslation();
  const [areaSize, setAreaSize] = useState<PageSize>();
  const [scrollOffset, setScrollOffset] = useState(0);
  const pageSize = preview.pageSizes[pageNumber - 1];
  const displayedSize = pageSize &&
    areaSize && { width: areaSize.width, height: (areaSize.width * pageSize.height) / pageSize.width };
  const pageFields = placements.fields.filter((field) => field.pageNumber === pageNumber);

  useEffect(() => {
    if (!displayedSize) return;
    const visibleHeight = Math.min(areaSize.height, displayedSize.height);
    onVisibleCenterChange((scrollOffset + visibleHeight / 2) / displayedSize.height);
  });

  return (
    <>
      <AppText variant="secondary" color="mutedText" align="center" numberOfLines={2} style={styles.hint}>
        {t('pdf.fields.hint')}
      </AppText>
      <ScrollView
        alwaysBounceVertical={false}
        scrollEventThrottle={100}
        onLayout={(event) => setAreaSize(event.nativeEvent.layout)}
        onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.y)}
        style={styles.pageArea}
      >
        {displayedSize && (
          <View style={[styles.page, displayedSize]}>
            <PageImage
              key={pageNumber}
              path={`${preview.pagesPath}/${pageNumber}/image`}
              label={t('pdf.fields.page', { pageNumber })}
              onPress={() => placements.selectField(undefined)}
            />
            {signers.flatMap((signer, signerIndex) =>
              pageFields
                .filter((field) => field.requestId === signer.id)
                .map((field) => (
                  <DraggableField
                    key={field.id}
                    field={field}
                    signerName={getPartyName(signer.party)}
                    color={avatarColors[signerIndex % avatarColors.length]}
                    displayedPageSize={displayedSize}
                    isSelected={field.id === placements.selectedFieldId}
                    onSelect={() => {
                      placements.selectField(field.id);
                      onSignerSelect(signer.id);
                    }}
                    onChange={(rect) => placements.setFieldRect(field.id, rect)}
                    onRemove={() => placements.removeField(field.id)}
                  />
                )),
            )}
          </View>
        )}
      </ScrollView>
    </>
  );
}
