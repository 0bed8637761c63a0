export const age = { years: 'years', months: 'months' }
