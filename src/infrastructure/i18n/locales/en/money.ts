export const money = {
  currency: 'Currency',
  errors: {
    notAnAmount: 'Enter an amount, such as {{example}}.',
    negative: 'The amount can’t be negative.',
    tooManyDecimals: '{{code}} has at most {{digitCount}} decimals.',
    noDecimals: '{{code}} has no decimals.',
    aboveMaximum: 'The most you can enter is {{maximum}}.',
    unknownCurrency: 'Choose a currency.',
  },
};
