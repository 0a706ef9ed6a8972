import { createUser } from './render-app';

export function createSigner(name, overrides = {}) {
  return {
    id: `request-${name}`,
    order: 1,
    status: 'waiting',
    party: { name, email: '', user: createUser({ id: name, displayName: name }) },
    isViewer: false,
    isCurrent: true,
    respondedAt: null,
    declineReason: '',
    signatureFields: [],
    printedName: '',
    strokes: null,
    ...overrides,
  };
}

export function createTurn(overrides = {}) {
  return {
    requestId: 'request-Ana',
    email: 'ana@example.com',
    codeSentAt: null,
    lockedUntil: null,
    needsPrintedName: false,
    ...overrides,
  };
}

/** A pending document from Maya, on the current user's turn. */
export function createDocument(overrides = {}) {
  return {
    id: 'supply',
    title: 'Supply agreement',
    status: 'pending',
    cancellationReason: '',
    owner: createUser(),
    isOwner: false,
    senderName: 'Maya Okafor',
    senderEmail: 'maya@example.com',
    attachment: { id: 'file', fileName: 'supply.pdf', sizeBytes: 2048, pageCount: 4 },
    chatId: null,
    signers: [createSigner('Ana', { isViewer: true })],
    updatedAt: '2027-01-06T09:00:00Z',
    sentAt: '2027-01-06T09:00:00Z',
    expiresAt: null,
    note: '',
    sha256: 'a'.repeat(64),
    events: [],
    turn: createTurn(),
    nextReminderAt: null,
    sealMode: 'stamp',
    sealedFile: null,
    certificateFile: null,
    ...overrides,
  };
}
