export const identifiers = {};

export const identifiersErrors = {};
