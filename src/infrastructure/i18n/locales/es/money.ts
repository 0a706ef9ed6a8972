import type { Translation } from '../../translation.types';
import type * as en from '../en/money';

export const money: Translation<typeof en.money> = {};

export const moneyErrors: Translation<typeof en.moneyErrors> = {};
