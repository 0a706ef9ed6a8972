import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { Notice } from '@/components/notice/notice';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

/** In a draft, opens the field editor, or says why this file gets no fields. */
export function FieldPlacementRow({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { signers, sealMode } = document;
  if (sealMode !== 'stamp') return <Notice icon="shield-outline" message={t(`pdf.fields.sealModes.${sealMode}`)} />;

  const placedCount = signers.filter((signer) =>
    signer.signatureFields.some(({ type }) => type === 'signature'),
  ).length;

  function describePlacement(): string {
    if (signers.length === 0) return t('pdf.fields.addSignersFirst');
    if (placedCount === 0) return t('pdf.fields.nonePlaced');
    if (placedCount === signers.length) return t('pdf.fields.allPlaced');
    return t('pdf.fields.somePlaced', { placedCount, signerCount: signers.length });
  }

  const openEditor = () => navigation.navigate('SignatureFieldEditor', { documentId: document.id });
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="create" tone={signers.length > 0 ? 'primary' : 'neutral'} />}
        title={t('pdf.fields.title')}
        subtitle={describePlacement()}
        onPress={signers.length > 0 ? openEditor : undefined}
      />
    </RowGroup>
  );
}
