import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SignDocumentRequest } from '@/infrastructure/api/generated/schema';

/** Without `strokes`, the signature is the typed name. */
export type Signature = Pick<SignDocumentRequest, 'printedName' | 'strokes'>;

/** The user's signature, kept on the phone. It survives a restart before the code arrives, and serves the next document. */
export const savedSignatureSlice = createSlice({
  name: 'savedSignature',
  initialState: {} as Signature,
  reducers: {
    signatureChanged: (_state, action: PayloadAction<Signature>) => action.payload,
  },
  selectors: {
    selectSavedSignature: (state) => state,
  },
});

export const { signatureChanged } = savedSignatureSlice.actions;
export const { selectSavedSignature } = savedSignatureSlice.selectors;
