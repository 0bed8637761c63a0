import { use, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react'
import { View } from 'react-native'
import { useDevice } from '../../device/device'
import { Faults } from './ScrollingColumn'
import { Text } from './Text'

interface Props extends PropsWithChildren {
  label: string
  hint?: string
  error?: string
  counter?: ReactNode
}

/** The frame of any form control: its label above, and its error or hint below. */
export function Field({ label, hint, error, counter, children }: Props) {
  const { announce } = useDevice()
  const faults = use(Faults)
  const frame = useRef<View>(null)
  const note = error ?? hint

  // A phone's screen reader does not speak an alert by itself.
  useEffect(() => {
    if (error) announce(`${label}: ${error}`)
  }, [announce, label, error])
  useEffect(() => {
    if (error && frame.current) return faults?.add(frame.current)
  }, [faults, error])

  return (
    <View ref={frame}>
      <Text variant="smallStrong" className="pb-1.5">
        {label}
      </Text>
      {children}
      <View className="flex-row justify-end gap-3">
        {note ? (
          <Text
            role={error ? 'alert' : undefined}
            variant="small"
            color={error ? 'danger' : 'muted'}
            className="flex-1 pt-1"
          >
            {note}
          </Text>
        ) : null}
        {counter}
      </View>
    </View>
  )
}
