import { describePoint } from '@whiskerhood/shared'
import { clsx } from 'clsx'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ShownSighting } from '../../hooks/api/use-sightings'
import { useFormat } from '../../hooks/use-format'
import { useHasMap } from '../../hooks/use-place'
import type { ShownCard } from '../../lib/listings/card'
import { ScamCaution } from '../messages/ScamCaution'
import { QueuedStatus } from '../outbox/QueuedStatus'
import { PhotoGrid } from '../photos/PhotoGrid'
import { Disc } from '../places/Disc'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { IconLine } from '../ui/IconLine'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'
import { SightingMenuButton } from './SightingMenuButton'
import { SightingSender } from './SightingSender'

interface Props {
  sighting: ShownSighting
  /** The card that a reply carries. */
  about?: ShownCard
  isSelected: boolean
  onShow: () => void
}

/** One stop on the timeline. */
export function SightingRow({ sighting, about, isSelected, onShow }: Props) {
  const { t } = useTranslation()
  const hasMap = useHasMap()
  const { number, received, author, pin, place, note, photos, queued } = sighting
  const time = useFormat().dateAndTime(sighting.seenAt)

  return (
    <View role="article" className="flex-row gap-2">
      <View aria-hidden className="items-center">
        <Disc shows={number} isSelected={isSelected} />
        <View className={clsx('w-0.5 flex-1', number > 1 && 'bg-primary/40')} />
      </View>
      <Card className="mb-3 flex-1 gap-2 px-3 pb-3">
        <View className="-mb-2 -mr-3 flex-row items-center">
          <Text variant="bodyStrong" className="flex-1 py-2">
            {author ? time : t('sightings.roughly', { time })}
          </Text>
          {!queued && <SightingMenuButton sighting={sighting} />}
        </View>
        {place && <IconLine icon={MapPin} parts={[place]} />}
        {pin && !hasMap && <IconLine icon={MapPin} parts={[describePoint(pin)]} />}
        {/* Never links: anyone with an e-mail address can write here. */}
        {note && <Text selectable>{note}</Text>}
        {received && <ScamCaution text={[place, note].join('\n')} />}
        {photos.length > 0 && (
          <View className="w-36">
            <PhotoGrid photos={photos} />
          </View>
        )}
        {pin && hasMap && (
          <Button
            variant="link"
            isCompact
            icon={MapPin}
            label={t('sightings.show')}
            onPress={onShow}
            className="-m-2 self-start"
          />
        )}
        {received && <SightingSender sighting={sighting} about={about} />}
        {queued && <QueuedStatus queued={queued} />}
        {!received && !queued && (
          <Tag isPill tone="success" label={t('sightings.sent')} className="self-start" />
        )}
      </Card>
    </View>
  )
}
