import { Fragment, useEffect } from 'react'
import { useFormContext, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { moments } from '../../i18n/en'
import type { Picked } from '../../lib/schedule'
import { DateField } from './DateField'
import { TimeField } from './TimeField'

type Name = keyof typeof moments

/** A day and a time for each `Picked` instant of a `FormScreen`. An error shows under the day. */
export function MomentFields({ names }: { names: readonly Name[] }) {
  const { t } = useTranslation()
  const { control, trigger } = useFormContext<Picked<Name>, unknown, unknown>()
  const { isSubmitted } = useFormState({ control })
  const schedule = useWatch({
    control,
    compute: picked => names.map(name => picked[name] + picked[`${name}Time`]).join(),
  })

  // The instants are checked against each other, so any change can put another's error right.
  useEffect(() => {
    if (isSubmitted) void trigger(names)
  }, [schedule, isSubmitted, names, trigger])

  return names.map(name => (
    <Fragment key={name}>
      <DateField control={control} name={name} label={t(`moments.${name}.day`)} />
      <TimeField control={control} name={`${name}Time`} label={t(`moments.${name}.time`)} />
    </Fragment>
  ))
}
