import { clsx } from 'clsx'
import { View, type ViewProps } from 'react-native'

export const Card = ({ className, ...props }: ViewProps) => (
  <View
    className={clsx('overflow-hidden rounded-card border border-divider bg-card', className)}
    {...props}
  />
)
