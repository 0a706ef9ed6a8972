export const pdf = {
  viewer: {
    pagePosition: 'Page {{pageNumber}} of {{pageCount}}',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    showOwnField: 'Where I sign',
    retryPage: 'This page didn’t load. Retry',
    offline: 'You’re offline. Connect to load the pages.',
    changedTitle: 'Document changed',
    changedDescription: 'The stored file is no longer the one that was sent, so it can’t be shown or signed.',
    noPreviewTitle: 'No preview',
  },
};

export const pdfErrors = {
  not_previewable: 'This file can’t be shown here. Share it to open it in another app.',
  pdf_processing_failed: 'We couldn’t read this PDF. Save it again as a PDF, then try the new file.',
};
