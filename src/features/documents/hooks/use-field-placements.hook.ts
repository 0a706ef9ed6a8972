import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { DocumentDetail, FieldPlacementRequest, SignatureField } from '@/infrastructure/api/generated/schema';

import type { FieldRect } from '../services/field-geometry';

/** The editor's unsaved copy of a draft's fields, and which of them is selected. */
export function useFieldPlacements(document: DocumentDetail) {
  const [editedFields, setEditedFields] = useState<SignatureField[]>();
  const [selectedFieldId, selectField] = useState<string>();
  // Another device may remove a signer while the editor is open.
  const fields = (editedFields ?? document.signers.flatMap((signer) => signer.signatureFields)).filter((field) =>
    document.signers.some((signer) => signer.id === field.requestId),
  );

  return {
    fields,
    isDirty: editedFields !== undefined,
    selectedFieldId,
    selectField,
    addField(placement: FieldPlacementRequest) {
      const id = randomUUID();
      setEditedFields([...fields, { ...placement, id }]);
      selectField(id);
    },
    setFieldRect(id: string, rect: FieldRect) {
      setEditedFields(fields.map((field) => (field.id === id ? { ...field, ...rect } : field)));
    },
    removeField(id: string) {
      setEditedFields(fields.filter((field) => field.id !== id));
    },
  };
}

export type FieldPlacements = ReturnType<typeof useFieldPlacements>;
