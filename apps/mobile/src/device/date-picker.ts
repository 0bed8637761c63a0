import type { ReactNode } from 'react'

/** The system's calendar or clock, open for as long as it is rendered. */
export interface DatePickerProps {
  mode: 'date' | 'time'
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  locale: string
  accentColor: string
  onChange: (value: Date) => void
  onClose: () => void
  /** Shown under a picker that opens in the form. A dialog has buttons of its own. */
  doneButton: ReactNode
}
