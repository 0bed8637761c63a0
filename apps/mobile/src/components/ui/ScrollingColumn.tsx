import { createContext, useMemo, useRef, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller'

/** Between the caret and the keyboard: the footer, and a line for the field's error. */
const CARET_CLEARANCE = 120
const GUTTER = 16

interface FaultyFields {
  /** Returns the undoing. */
  add: (field: View) => () => void
  scrollToFirst: () => Promise<void>
}

/** The fields that show an error, in the column that a field or a footer belongs to. */
export const Faults = createContext<FaultyFields | null>(null)

const topOf = (field: View, column: View) =>
  new Promise<number>(resolve => field.measureLayout(column, (_left, top) => resolve(top)))

/** A screen's padded content, which keeps the caret and any error in view. */
export function ScrollingColumn({ footer, children }: PropsWithChildren<{ footer: ReactNode }>) {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null)
  const content = useRef<View>(null)

  const faults = useMemo<FaultyFields>(() => {
    const fields = new Set<View>()
    return {
      add(field) {
        fields.add(field)
        return () => fields.delete(field)
      },
      async scrollToFirst() {
        const column = content.current
        if (!column || fields.size === 0) return
        const tops = await Promise.all([...fields].map(field => topOf(field, column)))
        scroller.current?.scrollTo({ y: Math.min(...tops) - GUTTER, animated: false })
      },
    }
  }, [])

  return (
    <Faults value={faults}>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grown}
      >
        <View ref={content} collapsable={false} className="grow gap-4 p-4">
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer}
    </Faults>
  )
}

const styles = StyleSheet.create({ grown: { flexGrow: 1 } })
