import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useCheckedForm } from '../../hooks/use-form'
import { useLeaveGuard } from '../../hooks/use-leave-guard'
import { Button } from '../ui/Button'
import { Screen } from '../ui/Screen'
import { TextField } from '../ui/TextField'

interface Props {
  title: string
  label: string
  text: string
  field: z.ZodType<string, string>
  max: number
  /** Resolves with whether it was saved. If not, the screen stays, with its text. */
  onSave: (text: string) => Promise<boolean>
}

/** The screen on which an author rewords a post or a comment. */
export function TextEditor({ title, label, text, field, max, onSave }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { control, handleSubmit, formState } = useCheckedForm(z.object({ text: field }), { text })
  const markSaved = useLeaveGuard(formState.isDirty)

  const save = handleSubmit(async values => {
    if (!(await onSave(values.text))) return
    markSaved()
    navigation.goBack()
  })

  return (
    <Screen
      title={title}
      isTask
      scrolls
      footer={<Button label={t('common.save')} isBusy={formState.isSubmitting} onPress={save} />}
    >
      <TextField control={control} name="text" label={label} max={max} isMain autoFocus />
    </Screen>
  )
}
