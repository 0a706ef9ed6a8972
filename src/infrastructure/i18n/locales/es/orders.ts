import type { Translation } from '../../translation.types';
import type * as en from '../en/orders';

export const orders: Translation<typeof en.orders> = {};

export const ordersErrors: Translation<typeof en.ordersErrors> = {};
