import {
  competitionInput,
  MAX_COMPETITION_TITLE_LENGTH,
  MAX_THEME_LENGTH,
  reasonField,
  type Competition,
} from '@whiskerhood/shared'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useSaveCompetition } from '../../hooks/api/use-competitions'
import { useCheckedForm } from '../../hooks/use-form'
import { fromPicked, phoneTimeZone, toPicked } from '../../lib/schedule'
import { ChangeReasonField } from '../moderation/ChangeReasonField'
import { ChoiceField } from '../ui/ChoiceField'
import { FormScreen } from '../ui/FormScreen'
import { MomentFields } from '../ui/MomentFields'
import { TextField } from '../ui/TextField'

const moments = ['entryOpensAt', 'votingOpensAt', 'votingEndsAt'] as const

const toTyped = ({
  title = '',
  theme = '',
  published = true,
  ...times
}: Partial<Competition> = {}) => ({
  title,
  theme,
  published,
  reason: '',
  ...toPicked(moments, times, phoneTimeZone()),
})

const schemaFor = (isNew: boolean) =>
  z.preprocess(
    (typed: ReturnType<typeof toTyped>) => ({
      ...typed,
      ...fromPicked(moments, typed, phoneTimeZone()),
    }),
    competitionInput.safeExtend({ reason: isNew ? z.string() : reasonField })
  )

export function CompetitionForm({ competition }: { competition?: Competition }) {
  const { t } = useTranslation()
  const isNew = !competition
  const [id] = useState(competition?.id ?? randomUUID)
  const form = useCheckedForm(schemaFor(isNew), toTyped(competition))
  const { control } = form
  const saving = useSaveCompetition(isNew)

  return (
    <FormScreen
      title={t(isNew ? 'competitionEditor.new' : 'competitionEditor.edit')}
      form={form}
      onSave={details => saving.run({ id, ...details })}
    >
      <TextField
        control={control}
        name="title"
        label={t('editors.title')}
        max={MAX_COMPETITION_TITLE_LENGTH}
      />
      <TextField
        control={control}
        name="theme"
        label={t('competitionEditor.theme')}
        max={MAX_THEME_LENGTH}
        multiline
      />
      <MomentFields names={moments} />
      {(isNew || competition.status === 'draft') && (
        <ChoiceField
          control={control}
          name="published"
          label={t('competitionEditor.visibility')}
          hint={t('competitionEditor.visibilityHint')}
          options={[true, false]}
          labelOf={isPublished =>
            t(isPublished ? 'competitionEditor.published' : 'competitions.stages.draft')
          }
        />
      )}
      {!isNew && <ChangeReasonField />}
    </FormScreen>
  )
}
