import { addDays, daysBetween, localMoment, type Day } from './days'
import { foldText } from './text'

const REMINDER_TIME = '09:00'
const REMINDER_DAYS = [7, 1]

/** iOS holds 64 scheduled notifications for an app. */
const MAX_REMINDERS = 60

interface Dose {
  catId: string
  vaccine: string
  givenOn: Day
  nextDueOn: Day | null
}

export type Awaiting<Given> = Given & { nextDueOn: Day }

const courseOf = ({ catId, vaccine }: Dose) => `${catId} ${foldText(vaccine)}`

/** The doses whose booster has not been given, soonest due first. */
export function awaitingBooster<Given extends Dose>(doses: Given[]): Awaiting<Given>[] {
  const lastGiven = new Map<string, Day>()
  for (const dose of doses) {
    const course = courseOf(dose)
    if (dose.givenOn > (lastGiven.get(course) ?? '')) lastGiven.set(course, dose.givenOn)
  }
  return doses
    .filter((dose): dose is Awaiting<Given> => dose.nextDueOn !== null)
    .filter(dose => dose.givenOn === lastGiven.get(courseOf(dose)))
    .sort((a, b) => daysBetween(b.nextDueOn, a.nextDueOn))
}

/** The boosters that the app points out: from the day of the first reminder, until they are given. */
export const boostersDue = <Given extends Dose>(doses: Given[], day: Day) =>
  awaitingBooster(doses).filter(
    dose => daysBetween(day, dose.nextDueOn) <= Math.max(...REMINDER_DAYS)
  )

/** The soonest reminders that are still to come, at times on this device's clock. */
export const planReminders = <Given extends Dose>(doses: Given[], now: Date) =>
  awaitingBooster(doses)
    .flatMap(dose =>
      REMINDER_DAYS.map(daysLeft => ({
        dose,
        daysLeft,
        at: localMoment(addDays(dose.nextDueOn, -daysLeft), REMINDER_TIME),
      }))
    )
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_REMINDERS)
