import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { showToast } from '../../store/overlays'
import { Button } from '../ui/Button'
import { ReasonSheet } from './ReasonSheet'

interface Props {
  subjectId: string
  /** Whose wording to use. */
  topic: 'clinicRequests' | 'adoptions'
  /** Resolves with whether the decision was recorded. */
  onDecide: (decision: { isYes: boolean; reason: string }) => Promise<boolean>
}

/** A moderator's yes and no, each of which asks why. */
export function Verdict({ subjectId, topic, onDecide }: Props) {
  const { t } = useTranslation()
  const [answer, setAnswer] = useState<'yes' | 'no'>()
  const isYes = answer === 'yes'

  async function decide(reason: string) {
    const isDecided = await onDecide({ isYes, reason })
    if (isDecided && answer) showToast(t(`${topic}.${answer}.done`))
    return isDecided
  }

  return (
    <View className="flex-row flex-wrap gap-2.5 pt-1">
      <Button
        variant="outline"
        className="grow"
        label={t(`${topic}.no.label`)}
        onPress={() => setAnswer('no')}
      />
      <Button className="grow" label={t(`${topic}.yes.label`)} onPress={() => setAnswer('yes')} />
      {answer && (
        <ReasonSheet
          subjectId={`${subjectId}/${answer}`}
          title={t(`${topic}.${answer}.title`)}
          hint={t(`${topic}.${answer}.hint`)}
          confirmLabel={t(`${topic}.${answer}.title`)}
          suggestion={isYes ? t(`${topic}.yes.suggestion`) : undefined}
          isDestructive={!isYes}
          onSubmit={decide}
          onClose={() => setAnswer(undefined)}
        />
      )}
    </View>
  )
}
