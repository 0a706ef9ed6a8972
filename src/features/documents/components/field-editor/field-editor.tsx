import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button/button';
import { FilterChips } from '@/components/chip/chip';
import { DiscardGuard } from '@/components/discard-guard/discard-guard';
import { StackHeader } from '@/components/header/header';
import { InlineError } from '@/components/inline-error/inline-error';
import { Screen, ScreenFooter } from '@/components/screen/screen';
import { useToast } from '@/components/toast/toast-provider';
import { MAX_FIELD_COUNT } from '@/domains/documents/document-limits';
import { getPartyName } from '@/domains/documents/party-names';
import { PdfPreviewState } from '@/domains/pdf/components/pdf-preview-state/pdf-preview-state';
import { usePdfPreview } from '@/domains/pdf/pdf.service';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createFieldEditorStyles } from './field-editor.styles';
import { FieldPage } from './field-page';
import { PageNavigator } from './page-navigator';
import { useFieldPlacements } from '../../hooks/use-field-placements.hook';
import { createDefaultRect, type FieldType } from '../../services/field-geometry';
import { useReplaceFieldsMutation } from '../../services/sealing.service';

/** Edits the fields of a draft that has at least one signer. */
export function FieldEditor({ document }: { document: DocumentDetail }) {
  const styles = useThemedStyles(createFieldEditorStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const previewQuery = usePdfPreview(document.attachment.id);
  const [replaceFields] = useReplaceFieldsMutation();
  const placements = useFieldPlacements(document);
  const { fields } = placements;
  const [pageNumber, setPageNumber] = useState(fields[0]?.pageNumber ?? 1);
  const [chosenRequestId, setChosenRequestId] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const requestId = (document.signers.find(({ id }) => id === chosenRequestId) ?? document.signers[0])?.id;
  const visibleCenterYRef = useRef(0.5);
  const pageSize = previewQuery.currentData?.pageSizes[pageNumber - 1];

  const saving = useAsyncAction(
    async () => {
      await replaceFields({ documentId: document.id, placements: fields }).unwrap();
      navigation.goBack();
    },
    (error) => setErrorMessage(getErrorMessage(error)),
  );

  function addField(type: FieldType) {
    if (!pageSize || !requestId) return;
    if (fields.length >= MAX_FIELD_COUNT) return toast.showError(t('pdf.fields.tooMany', { count: MAX_FIELD_COUNT }));
    const fieldCountOnPage = fields.filter((field) => field.pageNumber === pageNumber).length;
    const rect = createDefaultRect(type, pageSize, fieldCountOnPage, visibleCenterYRef.current);
    placements.addField({ requestId, type, pageNumber, ...rect });
  }

  const footer = (
    <ScreenFooter primaryAction={<Button label={t('common.save')} isLoading={saving.isRunning} onPress={saving.run} />}>
      <InlineError message={errorMessage} />
      <View style={styles.addButtons}>
        {(['signature', 'date'] as const).map((type) => (
          <Button
            key={type}
            isCompact
            variant="secondary"
            icon="add"
            label={t(`pdf.fields.types.${type}`)}
            isDisabled={!pageSize}
            onPress={() => addField(type)}
            style={styles.addButton}
          />
        ))}
      </View>
    </ScreenFooter>
  );

  return (
    <Screen
      background="grouped"
      header={<StackHeader title={t('pdf.fields.title')} />}
      footer={footer}
      offlineMessage={t('pdf.fields.offline')}
    >
      <FilterChips
        options={document.signers.map((signer) => ({ value: signer.id, label: getPartyName(signer.party) }))}
        value={requestId}
        onChange={setChosenRequestId}
      />
      <PdfPreviewState query={previewQuery}>
        {(preview) => (
          <>
            <FieldPage
              preview={preview}
              pageNumber={pageNumber}
              signers={document.signers}
              placements={placements}
              onSignerSelect={setChosenRequestId}
              onVisibleCenterChange={(centerY) => (visibleCenterYRef.current = centerY)}
            />
            <PageNavigator
              pageNumber={pageNumber}
              pageCount={preview.pageSizes.length}
              fields={fields}
              onChange={setPageNumber}
            />
          </>
        )}
      </PdfPreviewState>
      <DiscardGuard hasUnsavedChanges={placements.isDirty && !saving.isRunning} />
    </Screen>
  );
}
