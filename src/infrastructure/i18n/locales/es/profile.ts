import type { Translation } from '../../translation.types';
import type * as en from '../en/profile';

export const profile: Translation<typeof en.profile> = {
  title: 'Perfil',
  subtitle: 'Tu cuenta y tus ajustes',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutDescription: 'Tus chats y documentos siguen en tu cuenta y se borran de este teléfono.',
  signOutWithUnsent_one: 'Hay 1 mensaje sin enviar. Se perderá si cierras sesión.',
  signOutWithUnsent_other: 'Hay {{count}} mensajes sin enviar. Se perderán si cierras sesión.',
  identifiersSummary: 'Cómo te encuentran',
  emailCount_one: '1 correo',
  emailCount_other: '{{count}} correos',
  phoneCount_one: '1 teléfono',
  phoneCount_other: '{{count}} teléfonos',
  devicesSummary: 'Tus sesiones abiertas',
  deviceCount_one: '1 sesión abierta',
  deviceCount_other: '{{count}} sesiones abiertas',
  notificationsSummary: 'Mensajes, firmas, pedidos, tareas',
  privacySummary: 'Bloqueos, exportación',
  edit: {
    title: 'Editar perfil',
    nameHint: 'Los documentos que ya firmaste conservan el nombre con el que firmaste.',
    addPhoto: 'Añadir foto',
    changePhoto: 'Cambiar foto',
    photoSaved: 'Foto guardada',
    removePhoto: 'Quitar foto',
    removePhotoTitle: '¿Quitar tu foto?',
    removePhotoDescription: 'En su lugar se verán tus iniciales.',
  },
  appearance: {
    title: 'Apariencia e idioma',
    theme: 'Tema',
    themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
    language: 'Idioma',
    deviceLanguage: 'El de este teléfono',
    languageNote: 'Los correos y las notificaciones también lo usan.',
  },
};

export const profileErrors: Translation<typeof en.profileErrors> = {};
