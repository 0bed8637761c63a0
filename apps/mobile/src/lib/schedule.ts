import { instantAt, wallClockAt } from '@whiskerhood/shared'

export const phoneTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone

/** Instants as a form holds them: each day under its instant's own name, and the time beside it. */
export type Picked<Name extends string> = Record<Name | `${Name}Time`, string>

export function toPicked<Name extends string>(
  names: readonly Name[],
  instants: Partial<Record<NoInfer<Name>, string>>,
  timeZone: string
): Picked<Name> {
  const fields = names.flatMap(name => {
    const instant = instants[name]
    const { day, time } = instant ? wallClockAt(instant, timeZone) : { day: '', time: '' }
    return [
      [name, day],
      [`${name}Time`, time],
    ]
  })
  return Object.fromEntries(fields) as Picked<Name>
}

/** The instants. One whose day or time is missing is empty text, which its rule then refuses. */
export function fromPicked<Name extends string>(
  names: readonly Name[],
  picked: Picked<NoInfer<Name>>,
  timeZone: string
): Record<string, string> {
  return Object.fromEntries(
    names.map(name => {
      const clock = { day: picked[name], time: picked[`${name}Time`] }
      return [name, clock.day && clock.time ? instantAt(clock, timeZone) : '']
    })
  )
}
