import type { Translation } from '../../translation.types';
import type * as en from '../en/crm';

export const crm: Translation<typeof en.crm> = {
  title: 'CRM',
  subtitle: 'Clientes, negocios y tareas',
  emptyTitle: 'Aún no hay clientes',
  emptyDescription: 'Aquí aparecen las personas con las que haces negocios.',
};

export const crmErrors: Translation<typeof en.crmErrors> = {};
