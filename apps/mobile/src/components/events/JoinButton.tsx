import type { VolunteerEvent } from '@whiskerhood/shared'
import Clock from 'lucide-react-native/icons/clock'
import HandHeart from 'lucide-react-native/icons/hand-heart'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useJoin } from '../../hooks/api/use-events'
import { confirm } from '../../store/overlays'
import { Button } from '../ui/Button'
import { Tag } from '../ui/Tag'

export function JoinButton({ event }: { event: VolunteerEvent }) {
  const { t } = useTranslation()
  const { wantsSpot, isWaiting, toggle } = useJoin(event)

  async function leave() {
    const isSure = await confirm({
      title: t('events.leaveTitle'),
      body: t('events.leaveBody'),
      confirmLabel: t('events.leave'),
      isDestructive: true,
    })
    if (isSure) await toggle()
  }

  if (isWaiting) {
    return (
      <View className="min-h-12 flex-row items-center justify-between">
        <Tag
          isPill
          tone="highlight"
          icon={Clock}
          label={t(wantsSpot ? 'events.waitingToJoin' : 'events.waitingToLeave')}
        />
        <Button variant="link" label={t('common.cancel')} onPress={toggle} />
      </View>
    )
  }
  if (event.joined) return <Button variant="outline" label={t('events.leave')} onPress={leave} />
  // It stays when the event looks full, since a spot may have come free.
  return <Button icon={HandHeart} label={t('events.join')} onPress={toggle} />
}
