import { useNavigation } from '@react-navigation/native'
import type { PropsWithChildren } from 'react'
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useLeaveGuard } from '../../hooks/use-leave-guard'
import { Button } from './Button'
import { Screen } from './Screen'
import { Text } from './Text'

interface Props<Typed extends FieldValues, Checked> extends PropsWithChildren {
  title: string
  form: UseFormReturn<Typed, unknown, Checked>
  submitLabel?: string
  /** Resolves with whether it was saved. If not, the screen stays, with its input. */
  onSave: (values: Checked) => Promise<boolean>
  /** Where to go then. By default, back. */
  onSaved?: () => void
  onDiscard?: () => void
}

/** A task that is one form: it checks, saves and leaves, and asks before any input is lost. */
export function FormScreen<Typed extends FieldValues, Checked>(props: Props<Typed, Checked>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { title, form, submitLabel, onSave, onSaved = () => navigation.goBack() } = props
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control })
  const markSaved = useLeaveGuard(isDirty, { onDiscard: props.onDiscard })

  const save = form.handleSubmit(async values => {
    if (!(await onSave(values))) return
    markSaved()
    onSaved()
  })

  // The field at fault may have scrolled out of view.
  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Text variant="small" color="danger" className="pb-2 text-center">
          {t('common.checkFields')}
        </Text>
      )}
      <Button label={submitLabel ?? t('common.save')} isBusy={isSubmitting} onPress={save} />
    </>
  )

  return (
    <Screen title={title} isTask scrolls footer={footer}>
      <FormProvider {...form}>{props.children}</FormProvider>
    </Screen>
  )
}
