import type { Point } from '@whiskerhood/shared'
import { clsx } from 'clsx'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useEffect, useEffectEvent, useMemo } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useLocate } from '../../hooks/use-locate'
import { useHasMap } from '../../hooks/use-place'
import { usePlacePickers } from '../../hooks/use-place-pickers'
import { nameOfPlace } from '../../lib/places/cities'
import { Button } from '../ui/Button'
import { Field } from '../ui/Field'
import { Row } from '../ui/Row'
import type { FormFieldProps } from '../ui/TextField'
import { LocationNotice } from './LocationNotice'
import { MapPreview } from './MapPreview'

interface Props<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Starts an empty field at the phone's location, if the app may already read that. */
  startsHere?: boolean
  /** Where the map opens while the field is empty. */
  near?: Point
  /** Draws a circle of this radius around the pin's snapped point. */
  circleKm?: number
}

/** A form's field that holds a `Point`, or null. Without a map, it takes a city in place of a pin. */
export function PinField<Values extends FieldValues>(props: Props<Values>) {
  const { control, name, label, hint, startsHere, near, circleKm } = props
  const { t } = useTranslation()
  const hasMap = useHasMap()
  const { pickCity, pickPin } = usePlacePickers()
  const { field, fieldState } = useController({ control, name })
  const pin = (field.value as Point | null | undefined) ?? null
  const town = useMemo(() => pin && nameOfPlace(pin), [pin])
  const locating = useLocate(field.onChange)

  const startHere = useEffectEvent(() => {
    if (startsHere && !pin) locating.start({ mayAsk: false })
  })
  useEffect(() => startHere(), [])

  function choose() {
    const onPick = ({ lat, lng }: Point) => field.onChange({ lat, lng })
    locating.cancel()
    if (hasMap) pickPin({ pin, near, circleKm, onPick })
    else pickCity(onPick)
  }

  const mapAction = pin ? 'places.movePin' : 'places.dropPin'
  const action = t(hasMap ? mapAction : 'places.chooseCity')
  const where = town ? t('places.near', { name: town }) : t('places.pin')

  return (
    <View>
      <Field label={label} hint={hint} error={fieldState.error?.message}>
        <Pressable
          role="button"
          onPress={choose}
          className={clsx(
            'overflow-hidden rounded-control border bg-card active:opacity-70',
            fieldState.error ? 'border-danger' : 'border-outline'
          )}
        >
          {pin && <MapPreview point={pin} circleKm={circleKm} hasPin />}
          <Row icon={MapPin} label={pin ? where : action} detail={pin ? action : undefined} />
        </Pressable>
      </Field>
      <Button
        variant="link"
        isCompact
        icon={LocateFixed}
        label={t('places.useLocation')}
        isBusy={locating.isBusy}
        onPress={locating.start}
        className="-ml-2 self-start"
      />
      {locating.fault && <LocationNotice fault={locating.fault} />}
    </View>
  )
}
