export const moderation = {
  block: 'Block',
  blockUser: 'Block {{name}}',
  blockTitle: 'Block {{name}}?',
  blockDescription:
    'They can’t message you directly, add you to groups, order from you or ask you to sign, and you won’t see their offers. You can still close open orders and documents. We don’t notify them.',
  blocked: '{{name}} is blocked',
  unblock: 'Unblock',
  unblocked: '{{name}} is unblocked',
  blockedPeople: {
    title: 'Blocked people',
    description: 'These people can’t contact you, and you don’t see their offers.',
    blockedOn: 'Blocked {{date}}',
    emptyTitle: 'Nobody is blocked',
    emptyDescription: 'To block someone, open your chat with them and tap their name.',
  },
  report: {
    titles: { message: 'Report message', listing: 'Report offer', user: 'Report person' },
    disclosures: {
      message: 'Our moderators get a copy of this message, and nothing else from the chat.',
      listing: 'Our moderators get a copy of this offer and its photos.',
      user: 'Our moderators get a copy of this person’s profile, and none of your chats.',
    },
    question: 'What’s wrong?',
    reasons: {
      spam: 'Spam',
      fraud: 'Scam or fraud',
      harassment: 'Harassment or hate',
      prohibited: 'Illegal or explicit content',
      other: 'Something else',
    },
    reasonRequired: 'Choose what’s wrong.',
    details: 'Details (optional)',
    detailsPlaceholder: 'Anything that helps us understand',
    send: 'Send report',
    sentTitle: 'Thanks for telling us',
    sentDescription: 'A moderator will review your report. {{name}} won’t be told who sent it.',
  },
};

export const moderationErrors = {
  self_block: 'You can’t block yourself.',
  self_report: 'You can’t report yourself or your own content.',
};
