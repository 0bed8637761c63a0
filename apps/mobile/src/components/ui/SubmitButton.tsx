import { use, useEffect } from 'react'
import { useFormState, type Control, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { usePicking } from '../../lib/photos/picker'
import { Button, type ButtonProps } from './Button'
import { Faults } from './ScrollingColumn'
import { Text } from './Text'

interface Props<Values extends FieldValues> extends Pick<ButtonProps, 'label' | 'onPress'> {
  control: Control<Values, unknown, unknown>
}

/** The main action of a long form. When a field is at fault, it says so and scrolls there. */
export function SubmitButton<Values extends FieldValues>({ control, ...button }: Props<Values>) {
  const { t } = useTranslation()
  const { isSubmitting, errors, submitCount } = useFormState({ control })
  const isPicking = usePicking() !== null
  const faults = use(Faults)
  useEffect(() => {
    if (submitCount > 0) void faults?.scrollToFirst()
  }, [faults, submitCount])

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
