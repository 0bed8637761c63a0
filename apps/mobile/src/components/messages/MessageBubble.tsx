import { localClockTime } from '@whiskerhood/shared'
import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useFormat } from '../../hooks/use-format'
import type { ShownMessage } from '../../lib/chat/shown-messages'
import { summaryOf } from '../../lib/chat/summary'
import { viewPhotos } from '../../store/overlays'
import type { ColorRole } from '../../theme/tokens'
import { ListingCardLink } from '../listings/ListingCardLink'
import { aspectRatioOf } from '../photos/PhotoGrid'
import { PhotoImage } from '../photos/PhotoImage'
import { LinkedText } from '../ui/LinkedText'
import { Text } from '../ui/Text'
import { StatusMark } from './StatusMark'
import { useMessageMenu } from './use-message-menu'

const looks = {
  own: { box: 'border-primary bg-primary', text: 'on-primary', stamp: 'on-primary' },
  theirs: { box: 'border-divider bg-card', text: undefined, stamp: 'muted' },
  removed: { box: 'border-divider', text: 'muted', stamp: 'muted' },
} as const

function Stamp({
  message: { status, sentAt },
  color,
}: {
  message: ShownMessage
  color: ColorRole
}) {
  const { t } = useTranslation()
  const format = useFormat()
  const time = format.clockTime(localClockTime(new Date(sentAt)))
  return (
    <View className="flex-row items-center justify-end gap-1">
      <Text variant="caption" color={color}>
        {status === 'waiting' ? t('outbox.waiting') : time}
      </Text>
      <StatusMark status={status} color={color} />
    </View>
  )
}

/** A message's parts, one under another, on its sender's side. */
export function MessageBubble({ memberId, message }: { memberId: string; message: ShownMessage }) {
  const { t } = useTranslation()
  const openMenu = useMessageMenu(memberId, message)
  const { photo, listing } = message
  const isOwn = message.status !== 'received'
  const isRemoved = message.hidden || message.deletedAt !== null
  const look = isRemoved ? looks.removed : looks[isOwn ? 'own' : 'theirs']
  const corners = clsx('rounded-sheet', isOwn ? 'rounded-br-tag' : 'rounded-bl-tag')
  const text = isRemoved ? summaryOf(message) : message.text

  return (
    <View className={clsx('gap-1', isOwn ? 'items-end pl-12' : 'items-start pr-12')}>
      {listing && <ListingCardLink listing={listing} className="w-[270px] max-w-full" />}
      {photo && (
        <Pressable
          role="button"
          aria-label={t('messages.photo')}
          accessibilityActions={[{ name: 'menu', label: t('common.options') }]}
          onAccessibilityAction={openMenu}
          onPress={() => viewPhotos([photo])}
          onLongPress={openMenu}
          className={clsx('w-56 overflow-hidden bg-track active:opacity-80', corners)}
          style={{ aspectRatio: aspectRatioOf([photo]) }}
        >
          <PhotoImage photo={photo} />
        </Pressable>
      )}
      {text ? (
        <Pressable
          role="button"
          accessibilityHint={t('common.options')}
          onPress={openMenu}
          onLongPress={openMenu}
          className={clsx(
            'max-w-full border px-3.5 pb-1.5 pt-2 active:opacity-80',
            corners,
            look.box
          )}
        >
          <LinkedText text={text} variant={isRemoved ? 'small' : 'body'} color={look.text} />
          <Stamp message={message} color={look.stamp} />
        </Pressable>
      ) : (
        <Stamp message={message} color="muted" />
      )}
    </View>
  )
}
