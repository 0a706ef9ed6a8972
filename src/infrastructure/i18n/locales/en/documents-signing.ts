export const review = {
  title: 'Review and sign',
  agree: 'I agree to sign',
  waitingForPages: 'You can agree once the document has loaded.',
  learnMore: 'Learn\u00a0more',
  sendCode: 'Send me the code',
  enterCode: 'Enter my code',
  showDetails: 'Signers and history',
};

// The audit trail records which version of this text a signer saw. Any change needs a new CONSENT_VERSION.
export const consent = {
  title: 'About signing here',
  summary:
    'It counts like signing with a pen. My name, e-mail, IP address and device stay with the document, for all parties. I can decline or ask for paper.',
  meaning: {
    title: 'It counts as your signature',
    description:
      'Ticking “I agree to sign” and entering the e-mailed code is your simple electronic signature. You agree to the document as you would with a pen.',
  },
  evidence: {
    title: 'What stays with the document',
    description:
      'Your name, e-mail address, IP address and device, and the times that you viewed and signed. The sender and all signers can see them, even if you later delete your account.',
  },
  paper: {
    title: 'You can decline, or ask for paper',
    description:
      'Choose “Decline to sign” and give a reason. Your details then stay with the document too. To sign on paper, say so in the reason or write to {{senderEmail}}.',
  },
  copy: {
    title: 'You keep a copy',
    description: 'Once everyone has signed, you get the signed copy and its certificate, here and by e-mail.',
  },
};

export const decline = {
  action: 'Decline',
  title: 'Decline to sign?',
  description:
    'Nobody will be able to sign this document. The sender and all signers will see your reason, name, e-mail address, IP address and device.',
  reason: 'Reason',
  reasonPlaceholder: 'What needs to change?',
  confirm: 'Decline to sign',
  done: 'You declined to sign',
};

export const confirmation = {
  signedTitle: 'You’ve signed',
  signedDescription: 'We’ll e-mail you when everyone has signed “{{title}}”.',
  completedTitle: 'Signed by everyone',
  completedDescription: '“{{title}}” is complete. Any later change to the file will show.',
  backToChat: 'Back to chat',
};

export const history = {
  title: 'History',
  footnote: 'Each entry is chained to the one before it. None can be changed or removed.',
  own: {
    created: 'You created the document',
    sent_one: 'You sent it to 1 signer',
    sent_other: 'You sent it to {{count}} signers',
    viewed: 'You viewed it',
    reminded: 'You sent a reminder',
    locked_out: 'You were locked out after 5 wrong codes',
    signed: 'You signed with an e-mail code',
    declined: 'You declined to sign',
    cancelled: 'You cancelled the request',
  },
  other: {
    created: '{{name}} created the document',
    sent_one: '{{name}} sent it to 1 signer',
    sent_other: '{{name}} sent it to {{count}} signers',
    viewed: '{{name}} viewed it',
    reminded: '{{name}} sent a reminder',
    locked_out: '{{name}} was locked out after 5 wrong codes',
    signed: '{{name}} signed with an e-mail code',
    declined: '{{name}} declined to sign',
    cancelled: '{{name}} cancelled the request',
  },
  hash_check_failed: 'The file failed its check, and signing was refused',
  expired: 'The deadline passed',
  completed: 'Signed by everyone',
  addressRemoved: 'Cancelled: the address for {{name}} can no longer be used',
  accountDeleted: 'Cancelled: the sender or a signer deleted their account',
};
