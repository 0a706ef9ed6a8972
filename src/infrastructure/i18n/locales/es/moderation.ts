import type { Translation } from '../../translation.types';
import type * as en from '../en/moderation';

export const moderation: Translation<typeof en.moderation> = {
  block: 'Bloquear',
  blockUser: 'Bloquear a {{name}}',
  blockTitle: '¿Bloquear a {{name}}?',
  blockDescription:
    'No podrá escribirte directamente, añadirte a grupos, hacerte pedidos ni pedirte firmas, y no verás sus ofertas. Aún podrás cerrar los pedidos y documentos abiertos. No le avisaremos.',
  blocked: 'Has bloqueado a {{name}}',
  unblock: 'Desbloquear',
  unblocked: 'Has desbloqueado a {{name}}',
  blockedPeople: {
    title: 'Personas bloqueadas',
    description: 'Estas personas no pueden contactar contigo, y no ves sus ofertas.',
    blockedOn: 'Desde el {{date}}',
    emptyTitle: 'No has bloqueado a nadie',
    emptyDescription: 'Para bloquear a alguien, abre el chat con esa persona y toca su nombre.',
  },
  report: {
    titles: { message: 'Denunciar mensaje', listing: 'Denunciar oferta', user: 'Denunciar a una persona' },
    disclosures: {
      message: 'Nuestro equipo de moderación recibe una copia de este mensaje, y nada más del chat.',
      listing: 'Nuestro equipo de moderación recibe una copia de esta oferta y de sus fotos.',
      user: 'Nuestro equipo de moderación recibe una copia de su perfil, y ninguno de tus chats.',
    },
    question: '¿Qué ocurre?',
    reasons: {
      spam: 'Spam',
      fraud: 'Estafa o fraude',
      harassment: 'Acoso u odio',
      prohibited: 'Contenido ilegal o explícito',
      other: 'Otro motivo',
    },
    reasonRequired: 'Elige un motivo.',
    details: 'Detalles (opcional)',
    detailsPlaceholder: 'Lo que nos ayude a entenderlo',
    send: 'Enviar denuncia',
    sentTitle: 'Gracias por avisarnos',
    sentDescription: 'Revisaremos tu denuncia. {{name}} no sabrá quién la envió.',
  },
};

export const moderationErrors: Translation<typeof en.moderationErrors> = {
  self_block: 'No puedes bloquear tu propia cuenta.',
  self_report: 'No puedes denunciar tu cuenta ni tu propio contenido.',
};
