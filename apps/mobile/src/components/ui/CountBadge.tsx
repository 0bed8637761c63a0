import { clsx } from 'clsx'
import { View } from 'react-native'
import { Text } from './Text'

const MOST_SHOWN = 99

/** Decoration only: the control around it says the count in its label. */
export const CountBadge = ({ count, className }: { count: number; className?: string }) =>
  count > 0 && (
    <View
      aria-hidden
      className={clsx(
        'h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1',
        className
      )}
    >
      <Text variant="tab" color="card" allowFontScaling={false}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  )
