import { useNavigation } from '@react-navigation/native'
import Trash from 'lucide-react-native/icons/trash'
import type { PropsWithChildren } from 'react'
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useKeptInput } from '../../hooks/use-kept-input'
import { useLeaveGuard } from '../../hooks/use-leave-guard'
import { IconButton } from './IconButton'
import { Screen } from './Screen'
import { SubmitButton } from './SubmitButton'

interface Props<Typed extends FieldValues, Checked> extends PropsWithChildren {
  title: string
  form: UseFormReturn<Typed, unknown, Checked>
  submitLabel?: string
  /** Resolves with whether it was saved. If not, the screen stays, with its input. */
  onSave: (values: Checked) => Promise<boolean>
  /** Where to go then. By default, back. */
  onSaved?: () => void
  onDiscard?: () => void
  /** Adds a Delete button to the header. Resolves with whether it was deleted. */
  onDelete?: () => Promise<boolean>
}

/** A task that is one form: it checks, saves and leaves, and asks before any input is lost. */
export function FormScreen<Typed extends FieldValues, Checked>(props: Props<Typed, Checked>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { title, form, submitLabel, onSave, onDelete, onSaved = () => navigation.goBack() } = props
  const { isDirty } = useFormState({ control: form.control })
  const markSaved = useLeaveGuard(isDirty, { onDiscard: props.onDiscard })
  useKeptInput(form)

  function leaveIf(isDone: boolean) {
    if (!isDone) return
    markSaved()
    onSaved()
  }

  const save = form.handleSubmit(values => onSave(values).then(leaveIf))

  const actions = onDelete && (
    <IconButton
      icon={Trash}
      color="danger"
      label={t('common.delete')}
      onPress={() => onDelete().then(leaveIf)}
    />
  )

  const footer = (
    <SubmitButton control={form.control} label={submitLabel ?? t('common.save')} onPress={save} />
  )

  return (
    <Screen title={title} isTask scrolls actions={actions} footer={footer}>
      <FormProvider {...form}>{props.children}</FormProvider>
    </Screen>
  )
}
