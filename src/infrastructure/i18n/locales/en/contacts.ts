export const contacts = {
  searchPlaceholder: 'Name or full e-mail address',
  matchesTitle_one: 'From your contacts · 1 uses Handsel',
  matchesTitle_other: 'From your contacts · {{count}} use Handsel',
  chatPeersTitle: 'People you chat with',
  savedAs: 'Saved as “{{name}}”',
  matchedBy: { email: 'matched by e-mail', phone: 'matched by phone' },
  useTypedEmail: 'Use this address',
  foundByEmail: 'found by e-mail',
  privacyNote: 'Your address book stays on this phone',
  checking: 'Checking your contacts',
  matchingFailed: 'We couldn’t check all your contacts.',
  quotaReached: 'That’s today’s limit for checking contacts. We’ll check the rest later.',
  invite: 'Invite',
  inviteTitle: 'Invite someone to Handsel',
  inviteMessage: 'I use Handsel to chat and sign documents. Get the app here: {{link}}',
  noMatchesTitle: 'No contacts here yet',
  noMatchesDescription: 'Type someone’s full e-mail address to find them, or invite them to Handsel.',
  notFoundTitle: 'Nobody found',
  emailNotFoundDescription: 'Nobody can be found by {{email}}. Check the address, or invite them.',
  nameNotFoundDescription:
    'Names are searched in your contacts and chats. For anyone else, type their full e-mail address.',
  ownEmailTitle: 'That’s you',
  ownEmailDescription: 'This address belongs to your own account.',
  excludedTitle: 'Already added',
  excludedDescription: '{{name}} is already on the list.',
  permission: {
    undetermined: {
      title: 'See who you know on Handsel',
      description:
        'Numbers and addresses are scrambled on this phone, and only the scrambled form is checked. Names are never sent, and we keep nothing.',
      action: 'Find my contacts',
    },
    denied: {
      title: 'Contacts not allowed',
      description: 'You can still find anyone by typing their full e-mail address above.',
      action: 'Allow contacts',
    },
    blocked: {
      title: 'Contacts are turned off',
      description: 'Turn them on for Handsel in Settings, or type a full e-mail address above.',
      action: 'Open Settings',
    },
    limited: {
      description: 'Handsel sees only the contacts you chose.',
      action: 'Choose more',
    },
  },
};
