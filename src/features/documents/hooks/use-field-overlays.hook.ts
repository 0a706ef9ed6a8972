import { useTranslation } from 'react-i18next';

import { getPartyName } from '@/domains/documents/party-names';
import type { PageOverlay } from '@/domains/pdf/components/pdf-viewer/pdf-viewer.types';
import type { DocumentDetail, SignatureField, Signer } from '@/infrastructure/api/generated/schema';

import { createDrawing } from '../services/signature-strokes';

type OverlayContent = Pick<PageOverlay, 'variant' | 'text' | 'drawing'>;

/** Returns the document's fields for `PdfViewer`: where the user signs, and who has signed already. */
export function useFieldOverlays(document?: DocumentDetail): PageOverlay[] {
  const { t } = useTranslation();

  function describeContent(signer: Signer, { type }: SignatureField): OverlayContent {
    if (signer.signedOn && type === 'date') return { variant: 'date', text: signer.signedOn };
    if (signer.signedOn) {
      const drawing = signer.strokes ? createDrawing(signer.strokes) : undefined;
      return { variant: 'signature', text: signer.printedName || signer.party.name, drawing };
    }
    if (type === 'date') return { variant: 'pending', text: t('pdf.fields.types.date') };
    if (signer.isViewer && signer.status === 'waiting') return { variant: 'own', text: t('pdf.fields.signHere') };
    return { variant: 'pending', text: getPartyName(signer.party) };
  }

  return (document?.signers ?? []).flatMap((signer) =>
    signer.signatureFields.map((field) => ({ ...field, ...describeContent(signer, field) })),
  );
}
