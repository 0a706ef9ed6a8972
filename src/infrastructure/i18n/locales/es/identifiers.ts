import type { Translation } from '../../translation.types';
import type * as en from '../en/identifiers';

export const identifiers: Translation<typeof en.identifiers> = {
  title: 'Correos y teléfonos',
  introduction: 'Quien ya tenga uno de estos puede encontrarte. Nadie más puede buscarte.',
  emails: 'Correos',
  phoneNumbers: 'Teléfonos',
  primary: 'Principal · inicias sesión con él',
  verifiedOn: 'Confirmado el {{date}}',
  unverified: 'Sin confirmar',
  discoverable: 'Pueden encontrarme por él',
  optionsFor: 'Opciones de {{value}}',
  addEmail: 'Añadir correo',
  addPhone: 'Añadir teléfono',
  visibilityNote:
    'En los chats solo se ven tu nombre, tu empresa y tu foto. Si envías o firmas un documento, las demás partes también ven el correo que usas.',
  makePrimary: 'Hacer principal',
  makePrimaryHint: 'Inicia sesión con este correo a partir de ahora',
  makePrimaryTitle: '¿Iniciar sesión con este correo?',
  makePrimaryDescription:
    'Solo {{value}} dará acceso a tu cuenta, también a quien pueda leer ese buzón. Avisaremos a todos tus correos.',
  removeEmailTitle: '¿Quitar este correo?',
  removeEmailDescription:
    'Los documentos que esperan una firma de {{value}} se cancelarán y avisaremos a sus remitentes. Conservas tus chats, documentos firmados y clientes.',
  removePhoneTitle: '¿Quitar este número?',
  removePhoneDescription: 'Ya no podrán encontrarte por {{value}}. Conservas tus chats, documentos y clientes.',
  removeUnverifiedDescription: '{{value}} nunca se confirmó, así que no cambia nada más.',
  removed: 'Quitaste {{value}}',
  verified: 'Confirmaste {{value}}',
  primaryChanged: 'Ahora inicias sesión con {{value}}',
  sendCode: 'Enviar código',
  newEmail: {
    title: 'Añade otro correo',
    description:
      'Escribirás dos códigos: uno enviado a un correo que ya tienes y otro enviado al nuevo. Avisaremos a tus otros correos.',
  },
  newPhone: {
    title: 'Añade tu número',
    description: 'Te enviaremos un SMS con un código de 6 dígitos. Así podrán encontrarte quienes tengan tu número.',
    label: 'Número de teléfono',
    hint: 'Empieza con + y el prefijo del país si el número es del extranjero.',
    preview: 'Enviaremos un SMS al {{value}}',
    invalid: 'Escribe un número completo, con su prefijo.',
  },
  authorization: {
    title: 'Confirma que eres tú',
    add: 'Vas a añadir {{value}}',
    remove: 'Vas a quitar {{value}}',
    make_primary: 'Vas a hacer principal {{value}}',
    otherRecipient: '¿No puedes abrir ese buzón?',
    otherRecipientTitle: 'Enviar el código a',
  },
  verification: {
    email: 'Confirma el nuevo correo',
    phone: 'Confirma tu número',
    sendFailedTitle: 'No pudimos enviar el código',
  },
  devices: {
    title: 'Dispositivos',
    introduction: 'Estos dispositivos tienen una sesión abierta en tu cuenta. Cierra las que no reconozcas.',
    current: 'Este dispositivo',
    others: 'Otros dispositivos',
    noOthers: 'No tienes ninguna otra sesión abierta.',
    platforms: { ios: 'iOS', android: 'Android', other: 'Otro' },
    activeNow: 'Activo ahora',
    lastUsed: 'Último uso: {{time}}',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar la sesión de {{name}}?',
    signOutDescription: 'Su sesión está abierta desde el {{date}}. Perderá el acceso a tu cuenta al instante.',
    signOutOthers: 'Cerrar las demás sesiones',
    signOutOthersTitle: '¿Cerrar las demás sesiones?',
    signOutOthersDescription: 'Perderán el acceso a tu cuenta al instante. Este dispositivo sigue conectado.',
    signedOut: 'Cerraste la sesión de {{name}}',
    signedOutOthers: 'Cerraste las demás sesiones',
    note: 'Te avisamos por correo cada vez que entra un dispositivo nuevo.',
  },
};

export const identifiersErrors: Translation<typeof en.identifiersErrors> = {
  authorization_required: 'Este cambio necesita un código enviado a uno de tus correos.',
  identifier_already_added: 'Ya lo habías añadido.',
  primary_not_removable: 'No puedes quitar tu correo principal. Antes haz principal otro.',
  primary_of_another_account:
    'Otra cuenta de Handsel inicia sesión con este correo. Cambia su correo principal o elimínala, y vuelve a intentarlo.',
  sms_not_configured: 'En este servidor no se pueden confirmar números de teléfono.',
  sms_unavailable: 'No pudimos enviar el SMS. Inténtalo de nuevo en un momento.',
  too_many_emails: 'Una cuenta puede tener {{limit}} correos. Quita uno para añadir otro.',
  too_many_phone_numbers: 'Una cuenta puede tener {{limit}} teléfonos. Quita uno para añadir otro.',
};
