import type { Translation } from '../../translation.types';
import type * as en from '../en/market';

export const market: Translation<typeof en.market> = {
  title: 'Mercado',
  subtitle: 'Ofertas de otros negocios',
  emptyTitle: 'Aún no hay ofertas',
  emptyDescription: 'Las ofertas aparecen aquí en cuanto alguien publica una.',
};

export const marketErrors: Translation<typeof en.marketErrors> = {};
