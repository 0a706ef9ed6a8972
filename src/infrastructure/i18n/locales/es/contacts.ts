import type { Translation } from '../../translation.types';
import type * as en from '../en/contacts';

export const contacts: Translation<typeof en.contacts> = {
  searchPlaceholder: 'Nombre o correo completo',
  matchesTitle_one: 'De tus contactos · 1 usa Handsel',
  matchesTitle_other: 'De tus contactos · {{count}} usan Handsel',
  chatPeersTitle: 'Personas con las que hablas',
  savedAs: 'Guardado como «{{name}}»',
  matchedBy: { email: 'coincide el correo', phone: 'coincide el teléfono' },
  useTypedEmail: 'Usar este correo',
  foundByEmail: 'encontrado por correo',
  privacyNote: 'Tu agenda no sale de este teléfono',
  checking: 'Revisando tus contactos',
  matchingFailed: 'No pudimos revisar todos tus contactos.',
  quotaReached: 'Llegaste al límite de contactos de hoy. Revisaremos el resto más tarde.',
  invite: 'Invitar',
  inviteTitle: 'Invitar a alguien a Handsel',
  inviteMessage: 'Uso Handsel para hablar y firmar documentos. Descarga la app aquí: {{link}}',
  noMatchesTitle: 'Aún no hay contactos',
  noMatchesDescription: 'Escribe el correo completo de alguien para encontrarlo, o invítalo a Handsel.',
  notFoundTitle: 'No encontramos a nadie',
  emailNotFoundDescription: 'No se puede encontrar a nadie por {{email}}. Revisa el correo o envía una invitación.',
  nameNotFoundDescription:
    'Los nombres se buscan en tus contactos y chats. Para otra persona, escribe su correo completo.',
  ownEmailTitle: 'Eres tú',
  ownEmailDescription: 'Este correo pertenece a tu propia cuenta.',
  excludedTitle: 'Ya está en la lista',
  excludedDescription: 'Ya añadiste a {{name}}.',
  permission: {
    undetermined: {
      title: 'Mira a quién conoces en Handsel',
      description:
        'Los números y correos se codifican en este teléfono y solo se comprueba esa versión. Los nombres nunca se envían y no guardamos nada.',
      action: 'Buscar mis contactos',
    },
    denied: {
      title: 'Sin permiso para los contactos',
      description: 'Aún puedes encontrar a cualquiera escribiendo arriba su correo completo.',
      action: 'Permitir contactos',
    },
    blocked: {
      title: 'Los contactos están desactivados',
      description: 'Actívalos para Handsel en Ajustes, o escribe arriba un correo completo.',
      action: 'Abrir Ajustes',
    },
    limited: {
      description: 'Handsel solo ve los contactos que elegiste.',
      action: 'Elegir más',
    },
  },
};
