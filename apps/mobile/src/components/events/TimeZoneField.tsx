import type { Point } from '@whiskerhood/shared'
import { useEffect, useRef } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useLanguage } from '../../hooks/use-language'
import { cityList } from '../../lib/places/cities'
import { cityOfTimeZone, timeZoneAt } from '../../lib/places/time-zones'
import { phoneTimeZone } from '../../lib/schedule'
import { ChoiceField } from '../ui/ChoiceField'

interface Values {
  pin: Point | null
  timeZone: string
}

/** Follows the form's pin. That can be wrong near a border, so the zones it began with stay on offer. */
export function TimeZoneField({ savedZone }: { savedZone?: string }) {
  const { t } = useTranslation()
  const language = useLanguage()
  const { control, setValue } = useFormContext<Values, unknown, unknown>()
  const pin = useWatch({ control, name: 'pin' })
  const firstZone = savedZone ?? phoneTimeZone()
  const pinZone = (pin && timeZoneAt(pin)) ?? firstZone

  const followed = useRef(pinZone)
  useEffect(() => {
    if (pinZone !== followed.current) setValue('timeZone', pinZone, { shouldValidate: true })
    followed.current = pinZone
  }, [pinZone, setValue])

  return (
    <ChoiceField
      control={control}
      name="timeZone"
      label={t('eventEditor.timeZone')}
      hint={t('eventEditor.timeZoneHint')}
      options={[...new Set([pinZone, firstZone, phoneTimeZone()])]}
      labelOf={zone =>
        t('eventEditor.timeOf', { city: cityOfTimeZone(zone, cityList().all)[language] })
      }
    />
  )
}
