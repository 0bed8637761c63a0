import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { Text } from './Text'

export const Section = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <View className="gap-2">
    <Text role="heading" aria-level={2} variant="smallStrong" color="muted">
      {title}
    </Text>
    {children}
  </View>
)
