import { clsx } from 'clsx'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { maxTextScale, shadows } from '../../theme/tokens'
import { Text } from './Text'

interface Props<Value> {
  label: string
  options: readonly Value[]
  value: Value
  labelOf: (value: Value) => string
  onChange: (value: Value) => void
}

/** One choice among two or three, all in view. */
export function Segmented<Value extends string>(props: Props<Value>) {
  const { label, options, value, labelOf, onChange } = props
  // Equal shares would break the longest of some enlarged labels in two.
  const share = useWindowDimensions().fontScale > 1 ? 'flex-auto' : 'flex-1'
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-track">
      {options.map(option => {
        const isChosen = option === value
        return (
          <Pressable
            key={option}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option)}
            className={clsx('min-h-11 p-1 active:opacity-70', share)}
          >
            <View
              style={isChosen && shadows.raised}
              className={clsx('grow justify-center rounded-tag', isChosen && 'bg-raised')}
            >
              <Text
                variant="smallStrong"
                color={isChosen ? 'ink' : 'muted'}
                maxFontSizeMultiplier={maxTextScale.bar}
                className="text-center"
              >
                {labelOf(option)}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
