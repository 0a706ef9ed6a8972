import type { Translation } from '../../translation.types';
import type * as en from '../en/money';

export const money: Translation<typeof en.money> = {
  currency: 'Moneda',
  errors: {
    notAnAmount: 'Escribe un importe, como {{example}}.',
    negative: 'El importe no puede ser negativo.',
    tooManyDecimals: '{{code}} tiene como máximo {{digitCount}} decimales.',
    noDecimals: '{{code}} no tiene decimales.',
    aboveMaximum: 'El máximo es {{maximum}}.',
    unknownCurrency: 'Elige una moneda.',
  },
};
