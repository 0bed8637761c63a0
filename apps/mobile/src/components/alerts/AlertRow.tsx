import { useLinkTo } from '@react-navigation/native'
import { describeAlert, type Alert } from '@whiskerhood/shared'
import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useLanguage } from '../../hooks/use-language'
import { useTimeAgo } from '../../hooks/use-time-ago'
import { Avatar } from '../ui/Avatar'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { tones } from '../ui/tones'
import { alertLooks } from './alert-looks'

/** The kind's icon: alone, or on the corner of the avatar of whoever caused the alert. */
function Emblem({ alert: { kind, actor } }: { alert: Alert }) {
  const { icon, tone } = alertLooks[kind]
  const { ground, color } = tones[tone]
  const disc = (
    <View
      className={clsx('items-center justify-center rounded-full', ground, actor ? 'p-1' : 'p-2.5')}
    >
      <Icon of={icon} color={color} size={actor ? 12 : 20} />
    </View>
  )
  if (!actor) return disc
  return (
    <View>
      <Avatar member={actor} />
      <View className="absolute -bottom-2 -right-2 rounded-full bg-card p-0.5">{disc}</View>
    </View>
  )
}

export function AlertRow({ alert }: { alert: Alert }) {
  const { t } = useTranslation()
  const linkTo = useLinkTo()
  const timeAgo = useTimeAgo(alert.createdAt)
  const { title, body, link } = describeAlert(alert, useLanguage())

  return (
    <Card className="mb-2">
      <Pressable
        role="button"
        onPress={() => linkTo(link)}
        className="flex-row items-start gap-4 p-3 active:bg-tint"
      >
        <Emblem alert={alert} />
        <View className="flex-1 gap-0.5">
          <Text variant={alert.read ? 'body' : 'bodyStrong'}>{title}</Text>
          {body ? (
            <Text variant="small" color="muted" numberOfLines={3}>
              {body}
            </Text>
          ) : null}
          <Text variant="caption" color={alert.read ? 'muted' : 'link'}>
            {alert.read ? timeAgo : `${t('activity.new')} · ${timeAgo}`}
          </Text>
        </View>
        {!alert.read && <View className="-ml-2 mt-2 h-2.5 w-2.5 rounded-full bg-primary" />}
      </Pressable>
    </Card>
  )
}
