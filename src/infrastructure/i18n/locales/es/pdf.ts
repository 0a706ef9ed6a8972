import type { Translation } from '../../translation.types';
import type * as en from '../en/pdf';

export const pdf: Translation<typeof en.pdf> = {};

export const pdfErrors: Translation<typeof en.pdfErrors> = {};
