export const age = { years: 'años', months: 'meses' }
