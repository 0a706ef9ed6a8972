import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state/empty-state';
import { StackHeader } from '@/components/header/header';
import { Screen } from '@/components/screen/screen';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import type { ScreenProps } from '@/navigation/route-params';

import { DocumentLoader } from '../components/document-loader/document-loader';
import { FieldEditor } from '../components/field-editor/field-editor';

export function SignatureFieldEditorScreen({ route }: ScreenProps<'SignatureFieldEditor'>) {
  const { t } = useTranslation();

  function renderEditor(document: DocumentDetail) {
    const isDraft = document.status === 'draft';
    if (isDraft && document.signers.length > 0) return <FieldEditor document={document} />;
    return (
      <Screen background="grouped" header={<StackHeader title={t('pdf.fields.title')} />}>
        <EmptyState
          icon="create"
          tone="neutral"
          title={t('pdf.fields.unavailableTitle')}
          description={t(isDraft ? 'pdf.fields.addSignersFirst' : 'pdf.fields.frozen')}
        />
      </Screen>
    );
  }

  return <DocumentLoader documentId={route.params.documentId}>{renderEditor}</DocumentLoader>;
}
