import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { describeQueued, showQueuedMenu } from '../../components/outbox/queued-actions'
import { QueuedStatus } from '../../components/outbox/QueuedStatus'
import { Card } from '../../components/ui/Card'
import { EmptyState } from '../../components/ui/EmptyState'
import { IconButton } from '../../components/ui/IconButton'
import { Screen } from '../../components/ui/Screen'
import { Text } from '../../components/ui/Text'
import { useOutbox } from '../../hooks/use-outbox'

/** Every queued write, including any whose own screen is gone, such as a deleted post's comment. */
export function UnsentScreen() {
  const { t } = useTranslation()
  const unsent = useOutbox(items => items)

  return (
    <Screen title={t('outbox.title')} scrolls>
      {unsent.length === 0 && (
        <EmptyState scene="nap" title={t('outbox.emptyTitle')} body={t('outbox.emptyBody')} />
      )}
      {unsent.map(queued => {
        const { label, text } = describeQueued(queued)
        return (
          <Card key={queued.order} className="gap-2 px-4 pb-4 pt-1">
            <View className="-mr-3 flex-row items-center">
              <Text variant="bodyStrong" className="flex-1">
                {t(label)}
              </Text>
              <IconButton
                icon={Ellipsis}
                color="muted"
                label={t('common.options')}
                onPress={() => showQueuedMenu(queued)}
              />
            </View>
            {text ? <Text>{text}</Text> : null}
            <QueuedStatus queued={queued} />
          </Card>
        )
      })}
    </Screen>
  )
}
