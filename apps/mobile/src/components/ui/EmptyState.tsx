import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { Button, type ButtonProps } from './Button'
import { Drawing, type Scene } from './Drawing'
import { Text } from './Text'

interface Props extends PropsWithChildren {
  /** Null leaves the drawing out, where room is short. */
  scene?: Scene | null
  title: string
  body: string
  action?: ButtonProps
}

export const EmptyState = ({ scene = 'box', title, body, action, children }: Props) => (
  <View className="grow items-center justify-center gap-3 px-6 py-8">
    {scene && <Drawing scene={scene} />}
    <Text role="heading" aria-level={2} variant="title" className="text-center">
      {title}
    </Text>
    <Text variant="small" color="muted" className="max-w-72 text-center">
      {body}
    </Text>
    {action && <Button className="mt-2" {...action} />}
    {children}
  </View>
)
