import type { PdfPreview } from '@/infrastructure/api/generated/schema';

/** A box over a page. Its position and size are fractions of the page, from the top left corner. */
export interface PageOverlay {
  pageNumber: number;
  x: number;
  y: number;
  width: number;
  height: number;
  /** `own` and `pending` are empty fields. `signature` and `date` are filled ones. */
  variant: 'own' | 'pending' | 'signature' | 'date';
  text: string;
  /** A drawing that replaces `text`, which remains its accessible name. */
  drawing?: { path: string; viewBox: string };
}

/** What the app sends to the viewer's page. */
export type ViewerCommand =
  | {
      type: 'update';
      pagesUrl: string;
      pages: (PdfPreview['pageSizes'][number] & { label: string })[];
      overlays: PageOverlay[];
      zoom: number;
      backgroundColor: string;
      retryLabel: string;
    }
  | { type: 'showOwnField' };

/** What the viewer's page sends to the app. */
export type ViewerEvent =
  { type: 'ready' } | { type: 'rendered' } | { type: 'retry' } | { type: 'pageChanged'; pageNumber: number };
