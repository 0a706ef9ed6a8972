import type { Translation } from '../../translation.types';
import type * as en from '../en/chats';

export const chats: Translation<typeof en.chats> = {
  newChat: 'Nuevo chat',
  list: {
    title: 'Chats',
    subtitle: 'Mensajes con colegas y clientes',
    unreadMessages_one: '1 mensaje sin leer',
    unreadMessages_other: '{{count}} mensajes sin leer',
    search: 'Buscar mensajes',
    emptyTitle: 'Aún no hay conversaciones',
    emptyDescription: 'Busca a un colega o cliente por correo o entre tus contactos.',
    startChat: 'Iniciar chat',
  },
};

export const chatsErrors: Translation<typeof en.chatsErrors> = {
  chat_with_self: 'Esa es tu propia dirección.',
};
