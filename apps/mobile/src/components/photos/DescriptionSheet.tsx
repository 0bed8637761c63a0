import { altField, MAX_ALT_LENGTH } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useCheckedForm } from '../../hooks/use-form'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { TextField } from '../ui/TextField'

const schema = z.object({ alt: altField })

interface Props {
  alt: string | null
  onDone: (alt: string | null) => void
}

/** Edits a photo's alt text. Swiping the sheet away keeps what was typed, as Done does. */
export function DescriptionSheet({ alt, onDone }: Props) {
  const { t } = useTranslation()
  const { control, handleSubmit } = useCheckedForm(schema, { alt })
  const keep = (values: z.output<typeof schema>) => onDone(values.alt ?? null)

  return (
    <Sheet
      title={t('photos.describe')}
      onClose={() => void handleSubmit(keep, () => onDone(alt))()}
    >
      <TextField
        control={control}
        name="alt"
        label={t('photos.description')}
        hint={t('photos.descriptionHint')}
        max={MAX_ALT_LENGTH}
        multiline
      />
      <Button label={t('common.done')} onPress={handleSubmit(keep)} />
    </Sheet>
  )
}
