import { clsx } from 'clsx'
import { Pressable, View } from 'react-native'
import { shadows } from '../../theme/tokens'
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
            className="min-h-11 flex-1 p-1 active:opacity-70"
          >
            <View
              style={isChosen && shadows.raised}
              className={clsx('grow justify-center rounded-tag', isChosen && 'bg-raised')}
            >
              <Text
                variant="smallStrong"
                color={isChosen ? 'ink' : 'muted'}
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
