export const documents = {
  title: 'Documents',
  subtitle: 'Contracts to sign and send',
  emptyTitle: 'No documents yet',
  emptyDescription: 'Documents that you send or need to sign appear here.',
};

export const documentsErrors = {
  deadline_passed: 'The deadline has passed.',
  document_already_sent: 'This document has been sent, so it can’t be changed.',
  document_not_pending: 'This document is no longer open for signing.',
  duplicate_signer: 'That person is already a signer.',
  no_signers: 'Add at least one signer.',
  reminder_too_early: 'You can send one reminder a day. Try again {{retryTime}}.',
  signer_out_of_turn: 'It isn’t your turn yet. We’ll e-mail you when it is.',
  unsignable_file: 'That file isn’t a PDF. Export it as a PDF and try again.',
  unsignable_file_damaged: 'That PDF is damaged and can’t be opened. Export it again from the original.',
  unsignable_file_dynamic_form:
    'That PDF is a dynamic XFA form, which changes as it’s read. Print it to a new PDF and use that.',
  unsignable_file_password_required:
    'That PDF needs a password to open. Save a copy without the password and use that.',
  unsignable_file_too_many_pages: 'That PDF has more than 1,000 pages. Split it into smaller files.',
};
