export const money = {};

export const moneyErrors = {};
