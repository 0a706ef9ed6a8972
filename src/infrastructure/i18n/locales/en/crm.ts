export const crm = {
  title: 'CRM',
  subtitle: 'Clients, deals and tasks',
  emptyTitle: 'No clients yet',
  emptyDescription: 'The people you do business with appear here.',
};

export const crmErrors = {};
