import type { Translation } from '../../translation.types';
import type * as en from '../en/documents';

export const documents: Translation<typeof en.documents> = {
  title: 'Documentos',
  subtitle: 'Contratos para firmar y enviar',
  emptyTitle: 'Aún no hay documentos',
  emptyDescription: 'Aquí aparecen los documentos que envías o tienes que firmar.',
};

export const documentsErrors: Translation<typeof en.documentsErrors> = {
  deadline_passed: 'El plazo ha terminado.',
  document_already_sent: 'Este documento ya se envió y no se puede cambiar.',
  document_not_pending: 'Este documento ya no se puede firmar.',
  duplicate_signer: 'Esa persona ya está entre los firmantes.',
  no_signers: 'Añade al menos un firmante.',
  reminder_too_early: 'Puedes enviar un recordatorio al día. Vuelve a intentarlo {{retryTime}}.',
  signer_out_of_turn: 'Aún no es tu turno. Te avisaremos por correo.',
  unsignable_file: 'Ese archivo no es un PDF. Expórtalo como PDF y vuelve a intentarlo.',
  unsignable_file_damaged: 'Ese PDF está dañado y no se puede abrir. Expórtalo de nuevo desde el original.',
  unsignable_file_dynamic_form:
    'Ese PDF es un formulario XFA dinámico, que cambia al leerlo. Imprímelo en un PDF nuevo y usa ese.',
  unsignable_file_password_required:
    'Ese PDF necesita una contraseña para abrirse. Guarda una copia sin contraseña y usa esa.',
  unsignable_file_too_many_pages: 'Ese PDF tiene más de 1000 páginas. Divídelo en archivos más pequeños.',
};
