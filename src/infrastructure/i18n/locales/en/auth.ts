export const auth = {
  title: 'Talk, agree and sign\nin one place',
  description: 'Enter your e-mail and we’ll send you a 6‑digit code. No password needed.',
  emailPlaceholder: 'name@company.com',
  sendCode: 'Send code',
  acceptance: 'By continuing you accept our',
  terms: 'Terms',
  and: 'and',
  privacyPolicy: 'Privacy policy',
  codeTitle: 'Check your e-mail',
  nameTitle: 'What’s your name?',
  nameDescription: 'People see it in chats and on the documents you sign.',
  name: 'Your name',
  company: 'Company (optional)',
  useAnotherEmail: 'Use another e-mail',
  secondaryEmailTitle: 'This address doesn’t sign in',
  secondaryEmailDescription:
    '{{email}} is an extra address of an existing account. Only that account’s primary address signs in.',
  usePrimaryEmail: 'Use my primary address',
  startNewAccount: 'Start a new account',
  newAccountTitle: 'Start a new account?',
  newAccountDescription:
    'The new account starts empty. {{email}} leaves the other account, whose owner is told, and documents waiting for its signature are cancelled.',
};

export const authErrors = {
  secondary_email: 'Only your primary address signs in.',
  sign_in_code_voided: 'Too many wrong codes. Ask for a new one.',
};
