import type { Translation } from '../../translation.types';
import type * as en from '../en/documents';

export const documents: Translation<typeof en.documents> = {
  title: 'Documentos',
  subtitle: 'Contratos para firmar y enviar',
  emptyTitle: 'Aún no hay documentos',
  emptyDescription: 'Aquí aparecen los documentos que envías o tienes que firmar.',
};

export const documentsErrors: Translation<typeof en.documentsErrors> = {};
