import { useNavigation } from '@react-navigation/native'
import type { CaseDecision, ReportCase } from '@whiskerhood/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDecision } from '../../hooks/api/use-moderation'
import { Button } from '../ui/Button'
import { ReasonSheet } from './ReasonSheet'

interface Choice {
  id: string
  decision: CaseDecision
  label: string
}

function DecisionButton({ id, decision, label }: Choice) {
  const navigation = useNavigation()
  const { t } = useTranslation()
  const deciding = useDecision(id, decision)
  const [isAsking, setIsAsking] = useState(false)

  async function decide(reason: string) {
    const isDecided = await deciding.run(reason)
    if (isDecided) navigation.goBack()
    return isDecided
  }

  return (
    <>
      <Button
        className="grow"
        variant={decision === 'hide' ? 'danger' : 'outline'}
        label={label}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ReasonSheet
          subjectId={`${id}/${decision}`}
          title={t(`moderation.decisions.${decision}.title`)}
          confirmLabel={label}
          isDestructive={decision === 'hide'}
          onSubmit={decide}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  )
}

/** The decisions that would change something for this case. */
export function DecisionBar({ reportCase }: { reportCase: ReportCase }) {
  const { t } = useTranslation()
  const { id, openedAt, hiddenAt, current } = reportCase
  const clearing = hiddenAt && current ? 'restore' : 'dismiss'
  const hiding = hiddenAt ? 'moderation.keepHidden' : 'moderation.decisions.hide.action'
  return (
    <View className="flex-row flex-wrap gap-2">
      <DecisionButton
        id={id}
        decision={clearing}
        label={t(`moderation.decisions.${clearing}.action`)}
      />
      {openedAt && (
        <DecisionButton id={id} decision="hide" label={t(current ? hiding : 'moderation.uphold')} />
      )}
    </View>
  )
}
