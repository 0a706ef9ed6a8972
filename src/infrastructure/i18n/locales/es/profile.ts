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
};

export const profileErrors: Translation<typeof en.profileErrors> = {};
