import type { Translation } from '../../translation.types';
import type * as en from '../en/contacts';

export const contacts: Translation<typeof en.contacts> = {
  searchPlaceholder: 'Nombre o correo completo',
  promptTitle: 'Busca a alguien',
  promptDescription: 'Escribe su correo completo.',
  notFoundTitle: 'No encontramos a nadie',
  notFoundDescription: 'Revisa la dirección o pídele que se una a Handsel.',
};

export const contactsErrors: Translation<typeof en.contactsErrors> = {};
