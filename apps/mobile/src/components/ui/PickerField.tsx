import { clsx } from 'clsx'
import Calendar from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, View } from 'react-native'
import type { DatePickerProps } from '../../device/date-picker'
import { useDevice } from '../../device/device'
import { useFormat } from '../../hooks/use-format'
import { useColors } from '../../hooks/use-theme'
import { Button } from './Button'
import { Field } from './Field'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'
import type { FormFieldProps } from './TextField'

const icons = { date: Calendar, time: Clock }

export interface PickedFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Adds a button that sets the field to null. */
  isOptional?: boolean
}

interface Props<Values extends FieldValues> extends PickedFieldProps<Values> {
  picker: Pick<DatePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>
  /** Where the picker stands, for a value or for none. */
  toMoment: (value: string | null) => Date
  fromMoment: (moment: Date) => string
  describe: (value: string) => string
}

/** What `DateField` and `TimeField` share: a box that shows the value and opens the picker. */
export function PickerField<Values extends FieldValues>(props: Props<Values>) {
  const { control, name, label, hint, isOptional, picker, toMoment, fromMoment, describe } = props
  const { t } = useTranslation()
  const { DatePicker } = useDevice()
  const { locale } = useFormat()
  const colors = useColors()
  const [isOpen, setIsOpen] = useState(false)
  const { field, fieldState } = useController({ control, name })
  const value = (field.value as string | null | undefined) || null
  const shown = value ? describe(value) : t(`pickers.${picker.mode}`)
  const error = fieldState.error?.message

  const pick = (moment: Date) => field.onChange(fromMoment(moment))

  function toggle() {
    Keyboard.dismiss()
    setIsOpen(!isOpen)
  }

  // iOS reports no change for the value that it opens on.
  function acceptShown() {
    if (!value) pick(toMoment(null))
    setIsOpen(false)
  }

  function clear() {
    field.onChange(null)
    setIsOpen(false)
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        className={clsx(
          'flex-row items-center rounded-control border bg-card',
          error ? 'border-danger' : isOpen ? 'border-link' : 'border-outline'
        )}
      >
        <Pressable
          role="button"
          aria-label={`${label}: ${shown}`}
          aria-expanded={isOpen}
          onPress={toggle}
          className="min-h-12 flex-1 flex-row items-center gap-2 px-3 active:opacity-60"
        >
          <Icon of={icons[picker.mode]} color="muted" />
          <Text color={value ? 'ink' : 'muted'} className="flex-1">
            {shown}
          </Text>
        </Pressable>
        {isOptional && value && (
          <IconButton
            icon={X}
            color="muted"
            label={t('pickers.clear', { label })}
            onPress={clear}
          />
        )}
      </View>
      {isOpen && (
        <DatePicker
          {...picker}
          value={toMoment(value)}
          locale={locale}
          accentColor={colors.link}
          onChange={pick}
          onClose={() => setIsOpen(false)}
          doneButton={
            <Button
              variant="link"
              className="self-end"
              label={t('common.done')}
              onPress={acceptShown}
            />
          }
        />
      )}
    </Field>
  )
}
