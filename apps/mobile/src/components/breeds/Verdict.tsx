import { breedNames, hasErrorCode, type BreedVerdict } from '@whiskerhood/shared'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDevice } from '../../device/device'
import { useLanguage } from '../../hooks/use-language'
import { describeError } from '../../i18n'
import { Card } from '../ui/Card'
import { Bone, Skeleton } from '../ui/Skeleton'
import { Text } from '../ui/Text'
import { LikenessRow } from './LikenessRow'

function Headline({ title, body }: { title: string; body: string }) {
  const { announce } = useDevice()
  useEffect(() => announce(title), [announce, title])
  return (
    <View className="items-center gap-1">
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {title}
      </Text>
      <Text variant="small" color="muted" className="max-w-80 text-center">
        {body}
      </Text>
    </View>
  )
}

const VerdictBones = () => (
  <Skeleton>
    <View className="items-center gap-2">
      <Bone className="h-6 w-3/5 rounded-tag" />
      <Bone className="h-4 w-4/5 rounded-tag" />
      <Bone className="h-4 w-2/5 rounded-tag" />
      <Bone className="mt-2 h-44 w-full rounded-card" />
    </View>
  </Skeleton>
)

export function Verdict({ verdict, error }: { verdict?: BreedVerdict; error: Error | null }) {
  const { t } = useTranslation()
  const language = useLanguage()

  if (error) {
    const isUnreadable = hasErrorCode(error, 'photo_unreadable')
    const body = isUnreadable ? describeError(error) : t('detector.failed.body')
    return <Headline title={t('detector.failed.title')} body={body} />
  }
  if (!verdict) return <VerdictBones />
  if (verdict.kind !== 'match') {
    const { kind } = verdict
    return <Headline title={t(`detector.${kind}.title`)} body={t(`detector.${kind}.body`)} />
  }

  const { best, runnersUp } = verdict
  return (
    <>
      <Headline title={breedNames[best.breed][language]} body={t('detector.likeness')} />
      <Card role="list" aria-label={t('detector.topThree')} className="gap-4 p-4">
        <LikenessRow {...best} isBest />
        {runnersUp.map(likeness => (
          <LikenessRow key={likeness.breed} {...likeness} />
        ))}
      </Card>
    </>
  )
}
