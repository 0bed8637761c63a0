import type { ClockTime, Language } from '@whiskerhood/shared'
import { getLocales } from 'expo-localization'
import { useLanguage } from './use-language'

function createFormats(language: Language) {
  // The phone's own region decides the order of day and month, where it speaks this language.
  const locale = getLocales().find(each => each.languageCode === language)?.languageTag ?? language
  const instantAs = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(locale, options)
    return (instant: string) => format.format(new Date(instant))
  }
  // A `Day` parses as midnight in UTC, so only there does it keep its date.
  const dayAs = (options: Intl.DateTimeFormatOptions) => instantAs({ ...options, timeZone: 'UTC' })
  const utcClock = dayAs({ hour: 'numeric', minute: '2-digit' })
  const numbers = new Intl.NumberFormat(locale)
  const decimals = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 3,
  })
  const weights = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 3,
  })
  return {
    locale,
    clockTime: (time: ClockTime) => utcClock(`2000-01-01T${time}:00Z`),
    day: dayAs({ day: 'numeric', month: 'short', year: 'numeric' }),
    dayAndMonth: dayAs({ day: 'numeric', month: 'short' }),
    monthAndYearOfDay: dayAs({ month: 'short', year: 'numeric' }),
    monthOfDay: dayAs({ month: 'short' }),
    weekday: dayAs({ weekday: 'short', day: 'numeric', month: 'short' }),
    date: instantAs({ day: 'numeric', month: 'short', year: 'numeric' }),
    dateAndTime: instantAs({ day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' }),
    month: instantAs({ month: 'long', year: 'numeric' }),
    decimal: (value: number) => decimals.format(value),
    kilograms: (grams: number) => `${weights.format(grams / 1000)}\u00A0kg`,
    number: (value: number) => numbers.format(value),
  }
}

/** Making an Intl formatter is slow on a phone, so each language's are made once. */
const made: Partial<Record<Language, ReturnType<typeof createFormats>>> = {}
const formatsIn = (language: Language) => (made[language] ??= createFormats(language))

/** Dates and numbers as the reader writes them. */
export const useFormat = () => formatsIn(useLanguage())
