import type { Translation } from '../../translation.types';
import type * as en from '../en/orders';

export const orders: Translation<typeof en.orders> = {
  title: 'Pedidos',
  titleWithBadge: 'Pedidos, {{badgeCount}} por atender',
  order: 'Pedido',
  number: 'Pedido {{number}}',
  numberAndQuantity: 'Pedido {{number}} · Cant. {{quantity}}',
  viewOrder: 'Ver el pedido',
  tabs: { buyer: 'Compras', seller: 'Ventas' },
  search: 'Número, título o persona',
  noResultsDescription: 'Ningún pedido coincide con la búsqueda y el filtro.',
  browseOffers: 'Ver ofertas',
  empty: {
    buyer: { title: 'Aún no hay compras', description: 'Pide en el mercado y sigue aquí cada pedido.' },
    seller: { title: 'Aún no hay ventas', description: 'Los pedidos de tus ofertas llegan aquí.' },
  },
  statuses: {
    pending: 'Pendiente',
    accepted: 'Aceptado',
    fulfilled: 'Enviado',
    received: 'Recibido',
    cancelled: 'Cancelado',
  },

  orderAction: 'Pedir',
  sheetTitle: 'Tu pedido',
  quantity: 'Cantidad',
  quantityError: 'Escribe un número entero del 1 al {{maxQuantity}}.',
  decreaseQuantity: 'Reducir la cantidad',
  increaseQuantity: 'Aumentar la cantidad',
  note: 'Nota (opcional)',
  notePlaceholder: 'Dirección, fechas, opciones',
  total: 'Total',
  paymentNotice: 'El pago se acuerda fuera de la aplicación.',
  disclosureNotice: 'El vendedor verá tu nombre, tu empresa y tu correo.',
  placeOrder: 'Hacer el pedido',

  status: 'Estado',
  events: {
    pending: { byYou: 'Pedido por ti', byOther: 'Pedido por {{name}}' },
    accepted: { byYou: 'Aceptado por ti', byOther: 'Aceptado por {{name}}' },
    fulfilled: { byYou: 'Enviado por ti', byOther: 'Enviado por {{name}}' },
    received: { byYou: 'Recibido por ti', byOther: 'Recibido por {{name}}' },
    cancelled: { byYou: 'Cancelado por ti', byOther: 'Cancelado por {{name}}' },
  },
  accountDeleted: 'Su cuenta se ha eliminado.',
  upcoming: {
    accepted: { buyer: '{{name}} confirma el pedido', seller: 'Acéptalo si puedes servirlo' },
    fulfilled: { buyer: '{{name}} lo envía o lo entrega', seller: 'Márcalo cuando esté en camino' },
    received: { buyer: 'Confírmalo cuando lo tengas', seller: '{{name}} confirma la recepción' },
  },
  buyer: 'Comprador',
  seller: 'Vendedor',
  openClient: 'Abrir la ficha de cliente',
  message: 'Escribir a {{name}}',
  buyerNote: 'Nota:',
  ownNote: 'Tu nota:',
  orderAgain: 'Pedir de nuevo',
  startDeal: 'Crear un negocio',
  actions: {
    accept: {
      label: 'Aceptar',
      title: '¿Aceptar el pedido {{number}}?',
      description: 'Cuando lo aceptes, {{name}} ya no podrá cancelarlo.',
    },
    fulfill: {
      label: 'Marcar enviado',
      title: '¿Marcar el pedido {{number}} como enviado?',
      description: 'Pediremos a {{name}} que confirme la recepción. Después ya no se podrá cancelar.',
    },
    receive: {
      label: 'Confirmar la recepción',
      title: '¿Has recibido el pedido {{number}}?',
      description: 'Así se completa tu pedido a {{name}}.',
    },
    cancel: {
      label: 'Cancelar pedido',
      title: '¿Cancelar el pedido {{number}}?',
      description: 'No se puede deshacer. Si indicas un motivo, {{name}} lo verá.',
    },
  },
  reason: 'Motivo (opcional)',
  keepOrder: 'Mantener el pedido',
  notYet: 'Todavía no',
};

export const ordersErrors: Translation<typeof en.ordersErrors> = {
  listing_unavailable: 'Esta oferta ya no está disponible. No se ha pedido nada.',
  price_changed: 'El vendedor ha cambiado el precio y no se ha pedido nada. Revisa el nuevo total y vuelve a pedir.',
};
