import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useDraft } from '../../hooks/use-draft'
import { Icon } from '../ui/Icon'
import { RowGroup } from '../ui/Row'
import { Text } from '../ui/Text'

const steps = ['indoors', 'close', 'neighbours', 'dusk', 'door', 'chip'] as const

const noneDone: string[] = []

/** Where to look first. Its ticks stay on this phone. */
export function Checklist({ listingId }: { listingId: string }) {
  const { t } = useTranslation()
  const [done, setDone] = useDraft(`checklist/${listingId}`, noneDone)

  return (
    <RowGroup>
      {steps.map(step => {
        const isDone = done.includes(step)
        return (
          <Pressable
            key={step}
            role="checkbox"
            aria-checked={isDone}
            onPress={() => setDone(isDone ? done.filter(each => each !== step) : [...done, step])}
            className="flex-row gap-3 px-4 py-3 active:bg-tint"
          >
            <Icon
              of={isDone ? CircleCheck : Circle}
              size={24}
              color={isDone ? 'success' : 'outline'}
            />
            <View className="flex-1">
              <Text variant="bodyStrong">{t(`nextSteps.steps.${step}.title`)}</Text>
              <Text variant="small" color="muted">
                {t(`nextSteps.steps.${step}.body`)}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </RowGroup>
  )
}
