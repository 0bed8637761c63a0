import { daysBetween, type Awaiting, type Vaccination } from '@whiskerhood/shared'
import { clsx } from 'clsx'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Syringe from 'lucide-react-native/icons/syringe'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { useToday } from '../../hooks/use-cats'
import { useFormat } from '../../hooks/use-format'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { tones } from '../ui/tones'

interface Props {
  dose: Awaiting<Vaccination>
  /** Given where the notices of several cats stand together. */
  catName?: string
  onPress: () => void
}

/** The reminder inside the app. It shows whether or not notifications are allowed. */
export function BoosterNotice({ dose, catName, onPress }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const daysLeft = daysBetween(useToday(), dose.nextDueOn)
  const isOverdue = daysLeft < 0
  const when = isOverdue
    ? t('vaccination.wasDue', { day: format.day(dose.nextDueOn) })
    : t('vaccination.dueIn', { count: daysLeft })

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(
        'min-h-12 flex-row items-center gap-2.5 rounded-control p-3 active:opacity-70',
        tones[isOverdue ? 'danger' : 'neutral'].ground
      )}
    >
      <Icon of={Syringe} color={isOverdue ? 'danger' : 'link'} />
      <Text variant="small" className="flex-1">
        <Text variant="smallStrong">{catName ? `${catName}: ${dose.vaccine}` : dose.vaccine}</Text>{' '}
        {when}
      </Text>
      <Icon of={ChevronRight} color="muted" />
    </Pressable>
  )
}
