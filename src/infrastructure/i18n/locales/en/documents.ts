export const documents = {
  title: 'Documents',
  subtitle: 'Contracts to sign and send',
  emptyTitle: 'No documents yet',
  emptyDescription: 'Documents that you send or need to sign appear here.',
};

export const documentsErrors = {};
