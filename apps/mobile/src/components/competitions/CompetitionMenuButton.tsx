import { useNavigation } from '@react-navigation/native'
import type { Competition, Sent } from '@whiskerhood/shared'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import FastForward from 'lucide-react-native/icons/fast-forward'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAdvanceCompetition, useDeleteCompetition } from '../../hooks/api/use-competitions'
import { showMenu } from '../../store/overlays'
import { ReasonSheet } from '../moderation/ReasonSheet'
import { IconButton } from '../ui/IconButton'

const nextStatuses = { draft: 'entries', entries: 'voting', voting: 'closed' } as const

type Step = Sent<'advanceCompetition'>['status'] | 'deleted'

/** What a moderator can do to a competition. */
export function CompetitionMenuButton({ competition }: { competition: Competition }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, status, entryCount } = competition
  const [step, setStep] = useState<Step>()
  const advance = useAdvanceCompetition()
  const deletion = useDeleteCompetition(id, () => navigation.goBack())

  const itemFor = (to: Step) => ({
    label: t(`competitionEditor.steps.${to}`),
    onPress: () => setStep(to),
  })

  const openMenu = () =>
    showMenu([
      {
        label: t('competitionEditor.edit'),
        icon: Pencil,
        onPress: () => navigation.navigate('CompetitionEditor', { id }),
      },
      status !== 'closed' && { ...itemFor(nextStatuses[status]), icon: FastForward },
      entryCount === 0 && { ...itemFor('deleted'), icon: Trash, isDestructive: true },
    ])

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.options')} onPress={openMenu} />
      {step && (
        <ReasonSheet
          subjectId={id}
          title={itemFor(step).label}
          hint={t('competitionEditor.noWayBack')}
          confirmLabel={itemFor(step).label}
          isDestructive={step === 'deleted'}
          onSubmit={reason =>
            step === 'deleted' ? deletion.run(reason) : advance.run({ id, status: step, reason })
          }
          onClose={() => setStep(undefined)}
        />
      )}
    </>
  )
}
