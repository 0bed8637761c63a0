import fc from 'fast-check'
import { expect, it } from 'vitest'
import {
  addDays,
  addMonths,
  ageOn,
  daysBetween,
  describeAge,
  localDay,
  localMoment,
  localPastDayField,
  pastDayField,
  today,
  typedAgeField,
  wholeMonthsBetween,
} from '../src'
import { travelTo } from './support/time-zone'

const anyDay = fc.integer({ min: 0, max: 7300 }).map(days => addDays('2015-01-01', days))
const seeded = { seed: 2027 }

it.each(['Pacific/Kiritimati', 'Pacific/Auckland', 'America/Santiago', 'Pacific/Pago_Pago'])(
  'in %s a picked day stays that day, and today is not in the future',
  zone => {
    travelTo(zone)
    fc.assert(
      fc.property(anyDay, fc.constantFrom('00:00', '12:00', '23:59'), (day, time) => {
        expect(localDay(localMoment(day, time))).toBe(day)
      }),
      seeded
    )
    expect(pastDayField.safeParse(today()).success).toBe(true)
    expect(localPastDayField.safeParse(addDays(today(), 1)).success).toBe(false)
  }
)

it('counts back the days and months that were added', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 1, max: 400 }), (day, count) => {
      expect(daysBetween(day, addDays(day, count))).toBe(count)
      expect(wholeMonthsBetween(day, addMonths(day, count))).toBe(count)
      expect(wholeMonthsBetween(day, addDays(addMonths(day, count), -1))).toBe(count - 1)
    }),
    seeded
  )
})

it.each([
  ['2024-10-28', null, '2 years 4 months', '2 años 4 meses'],
  ['2024-02-29', null, '3 years', '3 años'],
  ['2027-01-31', null, '1 month', '1 mes'],
  ['2027-03-01', null, 'Under 1 month', 'Menos de 1 mes'],
  [null, { months: 10, on: '2026-11-15' }, 'approx. 1 year 1 month', 'aprox. 1 año 1 mes'],
  ['2026-02-01', { months: 90, on: '2026-11-15' }, '1 year', '1 año'],
])('on 28 February 2027, born %s or estimated %o is "%s"', (birthDate, ageEstimate, en, es) => {
  expect(describeAge(ageOn('2027-02-28', { birthDate, ageEstimate }))).toEqual({ en, es })
})

it.each([
  ['', '', null],
  [' 2 ', '', 24],
  ['', '18', 18],
  ['1.5', '', undefined],
  ['41', '', undefined],
])('reads "%s" years and "%s" months as %s', (years, months, read) => {
  expect(typedAgeField.safeParse({ years, months }).data).toBe(read)
})
