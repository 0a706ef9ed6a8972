import type { Translation } from '../../translation.types';
import type * as en from '../en/notifications';

export const notifications: Translation<typeof en.notifications> = {
  title: 'Notificaciones',
  offline: 'Sin conexión. Conéctate para cambiar estos ajustes.',
  noGateway:
    'Los avisos de mensajes, firmas y pedidos aún no están disponibles. Los recordatorios de tareas y los correos sí funcionan.',
  footnote: 'Estos ajustes valen para todos tus teléfonos. Para silenciar un solo chat, abre su información.',
  sections: {
    categories: 'Avisarme de',
    lockScreen: 'Pantalla de bloqueo',
  },
  settings: {
    messages: { title: 'Mensajes', subtitle: 'Chats directos y grupos' },
    signing: { title: 'Firmas', subtitle: 'Tu turno y el resultado' },
    orders: { title: 'Pedidos', subtitle: 'Pedidos nuevos y su avance' },
    tasks: { title: 'Tareas', subtitle: 'Un recordatorio cuando vencen' },
    hideMessageText: { title: 'Ocultar el texto', subtitle: 'Mostrar solo quién escribió' },
    unreadEmail: {
      title: 'Chats sin leer',
      subtitle: 'Un correo a los 15 minutos, si no podemos avisar a tu teléfono',
    },
  },
  preview: {
    label: 'Ejemplo',
    sender: 'Maya Okafor',
    text: '¿Puedes entregar el viernes?',
    hiddenText: 'Mensaje nuevo',
  },
  permission: {
    title: 'Avisos desactivados en este teléfono',
    undetermined: {
      description: 'Actívalas para saber cuándo un cliente escribe, firma o hace un pedido.',
      action: 'Activar notificaciones',
    },
    denied: {
      description: 'Permítelas para Handsel en los ajustes del teléfono.',
      action: 'Abrir ajustes',
    },
  },
};
