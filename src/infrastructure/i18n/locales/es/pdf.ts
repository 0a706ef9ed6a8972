import type { Translation } from '../../translation.types';
import type * as en from '../en/pdf';

export const pdf: Translation<typeof en.pdf> = {
  viewer: {
    pagePosition: 'Página {{pageNumber}} de {{pageCount}}',
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
    showOwnField: 'Dónde firmo',
    retryPage: 'La página no se cargó. Reintentar',
    offline: 'Sin conexión. Conéctate para cargar las páginas.',
    changedTitle: 'El documento ha cambiado',
    changedDescription: 'El archivo guardado ya no es el que se envió, así que no se puede mostrar ni firmar.',
    noPreviewTitle: 'Sin vista previa',
  },
};

export const pdfErrors: Translation<typeof en.pdfErrors> = {
  not_previewable: 'Este archivo no se puede mostrar aquí. Compártelo para abrirlo en otra app.',
  pdf_processing_failed: 'No pudimos leer este PDF. Guárdalo de nuevo como PDF y prueba con el archivo nuevo.',
};
