export const pdf = {};

export const pdfErrors = {};
