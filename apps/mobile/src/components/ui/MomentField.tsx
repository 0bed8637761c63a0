import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { moments } from '../../i18n/en'
import type { Picked } from '../../lib/schedule'
import { DateField } from './DateField'
import { TimeField } from './TimeField'

type Name = keyof typeof moments

/** The day and the time of a `Picked` instant, inside a `FormScreen`. Its error shows under the day. */
export function MomentField({ name }: { name: Name }) {
  const { t } = useTranslation()
  const { control } = useFormContext<Picked<Name>, unknown, unknown>()
  const timeName = `${name}Time` as const
  // A new time can put that error right too.
  useController({ control, name: timeName, rules: { deps: name } })

  return (
    <>
      <DateField control={control} name={name} label={t(`moments.${name}.day`)} />
      <TimeField control={control} name={timeName} label={t(`moments.${name}.time`)} />
    </>
  )
}
