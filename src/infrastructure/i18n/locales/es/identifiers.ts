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
  discoverable: 'Pueden encontrarme',
  optionsFor: 'Opciones de {{value}}',
  addEmail: 'Añadir correo',
  addPhone: 'Añadir teléfono',
  visibilityNote:
    'En los chats solo se ven tu nombre, tu empresa y tu foto. Si envías o firmas un documento, las demás partes ven el correo que usas. Si haces un pedido, el vendedor ve tu correo principal.',
  makePrimary: 'Hacer principal',
  makePrimaryHint: 'Inicia sesión con este correo a partir de ahora',
  makePrimaryTitle: '¿Iniciar sesión con este correo?',
  makePrimaryDescription:
    'Solo {{value}} dará acceso a tu cuenta, también a quien pueda leer ese buzón. Avisaremos a todos tus correos.',
  removalTitle: { email: '¿Quitar este correo?', phone: '¿Quitar este número?' },
  removalDescription: {
    email:
      'Los documentos que esperan una firma de {{value}} se cancelarán y avisaremos a sus remitentes. Conservas tus chats, documentos firmados y clientes.',
    phone: 'Ya no podrán encontrarte por {{value}}. Conservas tus chats, documentos y clientes.',
    unverified: '{{value}} nunca se confirmó, así que no cambia nada más.',
  },
  removed: 'Quitaste {{value}}',
  verified: 'Confirmaste {{value}}',
  primaryChanged: 'Ahora inicias sesión con {{value}}',
  addEmailDescription:
    'Escribirás dos códigos: uno enviado a un correo que ya tienes y otro enviado al nuevo. Avisaremos a tus otros correos.',
  newEmail: 'Nuevo correo',
  addPhoneDescription: 'Te enviaremos un SMS con 6 dígitos para confirmar el número. No sirve para iniciar sesión.',
  phoneNumber: 'Número de teléfono',
  phoneHint: 'Empieza con + y el prefijo del país si el número es del extranjero.',
  phonePreview: 'Enviaremos un SMS al {{value}}',
  invalidPhoneNumber: 'Escribe un número completo, con su prefijo.',
  codeDestination: 'El código se envía a {{destination}}.',
  codeNotSent: 'No pudimos enviar el código',
  authorization: {
    title: 'Confirma que eres tú',
    header: { add: 'Añadir correo', remove: 'Quitar correo', make_primary: 'Nuevo correo principal' },
    submit: { add: 'Continuar', remove: 'Quitar correo', make_primary: 'Hacer principal' },
    otherRecipient: 'Enviarlo a otro correo',
    otherRecipientTitle: 'Enviar el código a',
  },
  verificationTitle: { email: 'Confirma el nuevo correo', phone: 'Confirma tu número' },
  devices: {
    showMore: 'Ver más',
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
