export const validation = {
  ambiguousAmount: 'This could mean thousands or cents. Type it like 1234 or 1.23.',
  choose: 'Please choose one',
  endBeforeStart: 'The last day cannot be before the first',
  invalid: 'Please check this entry',
  invalidAmount: 'Type an amount such as 3.50',
  invalidEmail: 'This is not an e-mail address',
  invalidTimeZone: 'Enter a time zone such as Europe/Berlin',
  required: 'Please fill this in',
  tooLarge: 'At most {{max}}',
  tooLong: 'At most {{max}} characters',
  tooShort: 'At least {{min}} characters',
  tooSmall: 'At least {{min}}',
};
