import fc from 'fast-check'
import { expect, it } from 'vitest'
import { instantAt, knownTimeZone, wallClockAt } from '../src'

it.each([
  ['Europe/London', '2027-07-01', '00:00', '2027-06-30T23:00:00.000Z'],
  ['Pacific/Auckland', '2027-03-01', '10:00', '2027-02-28T21:00:00.000Z'],
  // The clocks skip this time, and show the next one twice.
  ['America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
])('in %s, %s at %s is %s', (zone, day, time, instant) => {
  expect(instantAt({ day, time }, zone)).toBe(instant)
})

it('finds an instant that shows any time that a zone has shown', () => {
  const zones = fc.constantFrom(
    'Europe/Madrid',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati'
  )
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) })
  fc.assert(
    fc.property(zones, instants, (zone, instant) => {
      const clock = wallClockAt(instant, zone)
      expect(wallClockAt(instantAt(clock, zone), zone)).toEqual(clock)
    }),
    { seed: 2027 }
  )
})

it.each([
  [' america/new york ', 'America/New_York'],
  ['UTC', 'UTC'],
  ['BST', undefined],
  ['Europe/Bristol', undefined],
])('reads the time zone "%s" as %s', (typed, zone) => {
  expect(knownTimeZone(typed)).toBe(zone)
})
