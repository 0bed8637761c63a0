import { MAX_REASON_LENGTH, reasonField } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useDraftForm } from '../../hooks/use-form'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { TextField } from '../ui/TextField'

const schema = z.object({ reason: reasonField })

interface Props {
  /** What it is about. A reason that is swiped away waits under this id. */
  subjectId: string
  title: string
  /** Says who will read the reason. */
  hint?: string
  /** A reason to start from. */
  suggestion?: string
  confirmLabel: string
  isDestructive?: boolean
  /** Resolves with whether it worked. If not, the sheet stays, with its text. */
  onSubmit: (reason: string) => Promise<boolean>
  onClose: () => void
}

/** Confirms a moderator's action, and asks why. */
export function ReasonSheet(props: Props) {
  const { subjectId, title, hint, confirmLabel, isDestructive, onSubmit, onClose } = props
  const { t } = useTranslation()
  const { form, discardDraft } = useDraftForm(`reason/${subjectId}`, schema, {
    reason: props.suggestion ?? '',
  })

  const submit = form.handleSubmit(async ({ reason }) => {
    if (!(await onSubmit(reason))) return
    discardDraft()
    onClose()
  })

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        control={form.control}
        name="reason"
        label={t('moderation.reason')}
        hint={hint ?? t('moderation.reasonHint')}
        max={MAX_REASON_LENGTH}
        multiline
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={form.formState.isSubmitting}
        onPress={submit}
      />
    </Sheet>
  )
}
