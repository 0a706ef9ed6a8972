export const contacts = {
  searchPlaceholder: 'Name or full e-mail address',
  promptTitle: 'Find someone',
  promptDescription: 'Type their full e-mail address.',
  notFoundTitle: 'Nobody found',
  notFoundDescription: 'Check the address, or ask them to join Handsel.',
};

export const contactsErrors = {};
