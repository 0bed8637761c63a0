import { useFormState, type Control, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { usePicking } from '../../lib/photos/picker'
import { Button, type ButtonProps } from './Button'
import { Text } from './Text'

interface Props<Values extends FieldValues> extends Pick<ButtonProps, 'label' | 'onPress'> {
  control: Control<Values, unknown, unknown>
}

/** The main action of a long form. It says when a field is at fault, as that may be out of view. */
export function SubmitButton<Values extends FieldValues>({ control, ...button }: Props<Values>) {
  const { t } = useTranslation()
  const { isSubmitting, errors } = useFormState({ control })
  const isPicking = usePicking() !== null
  return (
    <>
      {Object.keys(errors).length > 0 && (
        <Text variant="small" color="danger" className="pb-2 text-center">
          {t('common.checkFields')}
        </Text>
      )}
      <Button {...button} isBusy={isSubmitting} isDisabled={isPicking} />
    </>
  )
}
