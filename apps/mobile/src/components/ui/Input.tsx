import { clsx } from 'clsx'
import { use, type Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { useDevice } from '../../device/device'
import { useColors } from '../../hooks/use-theme'
import { maxTextScale } from '../../theme/tokens'
import { InsideSheet } from './Sheet'

/** A bare text input in the app's type and colours. */
export function Input({ className, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const colors = useColors()
  const { SheetTextInput } = useDevice()
  const Base = use(InsideSheet) ? SheetTextInput : TextInput
  return (
    <Base
      maxFontSizeMultiplier={maxTextScale.body}
      placeholderTextColor={colors.muted}
      cursorColor={colors.link}
      className={clsx('font-regular text-input text-ink outline-none', className)}
      {...props}
    />
  )
}
