import type { Translation } from '../../translation.types';
import type * as en from '../en/documents-signing';

export const review: Translation<typeof en.review> = {
  title: 'Revisar y firmar',
  agree: 'Acepto firmar',
  waitingForPages: 'Podrás aceptar cuando se cargue el documento.',
  learnMore: 'Más\u00a0información',
  sendCode: 'Enviarme el código',
  enterCode: 'Escribir mi código',
  showDetails: 'Firmantes e historial',
};

export const consent: Translation<typeof en.consent> = {
  title: 'Qué implica firmar aquí',
  summary:
    'Vale como firmar a mano. Mi nombre, correo, IP y dispositivo quedan en el documento para todas las partes. Puedo rechazarlo o pedirlo en papel.',
  meaning: {
    title: 'Cuenta como tu firma',
    description:
      'Marcar «Acepto firmar» y escribir el código enviado por correo es tu firma electrónica simple. Aceptas el documento como si lo firmaras a mano.',
  },
  evidence: {
    title: 'Qué queda en el documento',
    description:
      'Tu nombre, correo, dirección IP y dispositivo, y cuándo lo viste y lo firmaste. El remitente y todos los firmantes pueden verlos, aunque después elimines tu cuenta.',
  },
  paper: {
    title: 'Puedes rechazarlo o pedirlo en papel',
    description:
      'Elige «Rechazar la firma» e indica un motivo. Tus datos también quedarán en el documento. Para firmar en papel, dilo en el motivo o escribe a {{senderEmail}}.',
  },
  copy: {
    title: 'Te quedas con una copia',
    description: 'Cuando todos firmen, recibirás la copia firmada y su certificado, aquí y por correo.',
  },
};

export const decline: Translation<typeof en.decline> = {
  action: 'Rechazar',
  title: '¿Rechazar la firma?',
  description:
    'Nadie podrá firmar este documento. El remitente y todos los firmantes verán tu motivo, nombre, correo, dirección IP y dispositivo.',
  reason: 'Motivo',
  reasonPlaceholder: '¿Qué hay que cambiar?',
  confirm: 'Rechazar la firma',
  done: 'Has rechazado la firma',
};

export const confirmation: Translation<typeof en.confirmation> = {
  signedTitle: 'Has firmado',
  signedDescription: 'Te escribiremos cuando todos hayan firmado «{{title}}».',
  completedTitle: 'Firmado por todos',
  completedDescription: '«{{title}}» está completado. Cualquier cambio posterior en el archivo se notará.',
  backToChat: 'Volver al chat',
};

export const history: Translation<typeof en.history> = {
  title: 'Historial',
  footnote: 'Cada entrada está encadenada a la anterior. Ninguna se puede cambiar ni borrar.',
  own: {
    created: 'Creaste el documento',
    sent_one: 'Lo enviaste a 1 firmante',
    sent_other: 'Lo enviaste a {{count}} firmantes',
    viewed: 'Lo viste',
    reminded: 'Enviaste un recordatorio',
    locked_out: 'Tu firma se bloqueó tras 5 códigos incorrectos',
    signed: 'Firmaste con un código por correo',
    declined: 'Rechazaste firmar',
    cancelled: 'Cancelaste la solicitud',
  },
  other: {
    created: '{{name}} creó el documento',
    sent_one: '{{name}} lo envió a 1 firmante',
    sent_other: '{{name}} lo envió a {{count}} firmantes',
    viewed: '{{name}} lo vio',
    reminded: '{{name}} envió un recordatorio',
    locked_out: 'La firma de {{name}} se bloqueó tras 5 códigos incorrectos',
    signed: '{{name}} firmó con un código por correo',
    declined: '{{name}} rechazó firmar',
    cancelled: '{{name}} canceló la solicitud',
  },
  hash_check_failed: 'El archivo no superó la comprobación y no se pudo firmar',
  expired: 'El plazo terminó',
  completed: 'Firmado por todos',
  addressRemoved: 'Cancelado: la dirección de {{name}} ya no se puede usar',
  accountDeleted: 'Cancelado: el remitente o un firmante eliminó su cuenta',
};
