export const market = {
  title: 'Market',
  subtitle: 'Offers from other businesses',
  emptyTitle: 'No offers yet',
  emptyDescription: 'Offers appear here as soon as someone publishes one.',
};

export const marketErrors = {};
