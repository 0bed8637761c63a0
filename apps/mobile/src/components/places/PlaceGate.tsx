import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useFreshPlace, usePlace, usePlaceChoice } from '../../hooks/use-place'
import type { Place } from '../../store/settings'
import { EmptyState } from '../ui/EmptyState'
import { Text } from '../ui/Text'
import { PlaceButtons } from './PlaceButtons'

interface Props {
  /** One sentence on what the place is needed for. */
  why: string
  /** What can be done without a place. It takes the room of the drawing. */
  header?: ReactNode
  children: (place: Place) => ReactNode
}

/** Asks where to look, until there is a remembered place. */
export function PlaceGate({ why, header, children }: Props) {
  const { t } = useTranslation()
  const place = usePlace()
  const choice = usePlaceChoice()
  useFreshPlace()

  if (place) return children(place)
  return (
    <ScrollView contentContainerClassName="grow pb-14">
      {header && <View className="px-4 pt-2">{header}</View>}
      <EmptyState scene={header ? null : 'box'} title={t('places.title')} body={why}>
        <PlaceButtons {...choice} />
        {/* Narrow, to stay clear of a floating button. */}
        <Text variant="caption" color="muted" className="px-12 text-center">
          {t('places.privacy')}
        </Text>
      </EmptyState>
    </ScrollView>
  )
}
