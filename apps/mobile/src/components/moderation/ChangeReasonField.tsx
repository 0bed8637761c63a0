import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextField } from '../ui/TextField'

/** The last field of a moderator's editor. What they write goes in the moderation log. */
export function ChangeReasonField() {
  const { t } = useTranslation()
  const { control } = useFormContext<{ reason: string }, unknown, unknown>()
  return (
    <TextField
      control={control}
      name="reason"
      label={t('editors.reason')}
      hint={t('editors.reasonHint')}
    />
  )
}
