import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { getPartyName } from '@/domains/documents/party-names';
import type { FieldPlacements } from '@/features/documents/hooks/use-field-placements.hook';
import { fitPageSize } from '@/features/documents/services/field-geometry';
import type { PageSize, PdfPreview, Signer } from '@/infrastructure/api/generated/schema';
import { avatarColors } from '@/styles/palette';
import { useThemedStyles } from '@/styles/theme.context';

import { DraggableField } from './draggable-field';
import { createFieldEditorStyles } from './field-editor.styles';
import { PageImage } from './page-image';

interface FieldPageProps {
  preview: PdfPreview;
  pageNumber: number;
  signers: Signer[];
  placements: FieldPlacements;
}

/** One whole page at the largest size that fits, so that a drag never competes with scrolling. */
export function FieldPage({ preview, pageNumber, signers, placements }: FieldPageProps) {
  const styles = useThemedStyles(createFieldEditorStyles);
  const { t } = useTranslation();
  const [areaSize, setAreaSize] = useState<PageSize>();
  const pageSize = preview.pageSizes[pageNumber - 1];
  const displayedSize = pageSize && areaSize && fitPageSize(pageSize, areaSize);
  const pageFields = placements.fields.filter((field) => field.pageNumber === pageNumber);

  return (
    <>
      <AppText variant="secondary" color="mutedText" align="center" numberOfLines={2} style={styles.hint}>
        {t('pdf.fields.hint')}
      </AppText>
      <View onLayout={(event) => setAreaSize(event.nativeEvent.layout)} style={styles.pageArea}>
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
                    onSelect={() => placements.selectField(field.id)}
                    onChange={(rect) => placements.setFieldRect(field.id, rect)}
                    onRemove={() => placements.removeField(field.id)}
                  />
                )),
            )}
          </View>
        )}
      </View>
    </>
  );
}
