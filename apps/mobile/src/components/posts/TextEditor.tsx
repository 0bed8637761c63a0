import { z } from 'zod'
import { useCheckedForm } from '../../hooks/use-form'
import { FormScreen } from '../ui/FormScreen'
import { TextField } from '../ui/TextField'

interface Props {
  title: string
  label: string
  text: string
  field: z.ZodType<string, string>
  max: number
  onSave: (text: string) => Promise<boolean>
}

/** The screen on which an author rewords a post or a comment. */
export function TextEditor({ title, label, text, field, max, onSave }: Props) {
  const form = useCheckedForm(z.object({ text: field }), { text })
  return (
    <FormScreen title={title} form={form} onSave={values => onSave(values.text)}>
      <TextField control={form.control} name="text" label={label} max={max} isMain autoFocus />
    </FormScreen>
  )
}
