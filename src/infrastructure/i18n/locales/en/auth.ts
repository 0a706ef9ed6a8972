export const auth = {
  title: 'Talk, agree and sign\nin one place',
  description: 'Enter your e-mail and we’ll send you a 6‑digit code. No password needed.',
  emailPlaceholder: 'name@company.com',
  sendCode: 'Send code',
  acceptance: 'By continuing you accept our',
  terms: 'Terms',
  privacyPolicy: 'Privacy policy',
  codeTitle: 'Check your e-mail',
  nameTitle: 'What’s your name?',
  nameDescription: 'People see it in chats and on the documents you sign.',
  name: 'Your name',
  company: 'Company (optional)',
  useAnotherEmail: 'Use another e-mail',
};

export const authErrors = {
  sign_in_code_voided: 'Too many wrong codes. Ask for a new one.',
};
