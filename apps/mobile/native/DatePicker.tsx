import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'
import type { DatePickerProps } from '../src/device/date-picker'

function InlinePicker(props: DatePickerProps) {
  const { onChange, onClose, doneButton, ...picker } = props
  return (
    <>
      <DateTimePicker
        {...picker}
        display={picker.mode === 'date' ? 'inline' : 'spinner'}
        onValueChange={(_event, value) => onChange(value)}
        style={{ alignSelf: 'center' }}
      />
      {doneButton}
    </>
  )
}

/** Opened by a call, because the library's component resets the choice at every redraw. */
function DialogPicker(props: DatePickerProps) {
  const { mode, value, minimumDate, maximumDate, onChange, onClose } = props
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss: onClose,
      onValueChange(_event, picked) {
        onChange(picked)
        onClose()
      },
    })
  )
  useEffect(() => {
    open()
    return () => void DateTimePickerAndroid.dismiss(mode)
  }, [mode])
  return null
}

export const DatePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker
