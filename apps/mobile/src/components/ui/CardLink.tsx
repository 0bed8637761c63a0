import type { PropsWithChildren } from 'react'
import { Pressable } from 'react-native'
import { Card } from './Card'

interface Props extends PropsWithChildren {
  onPress: () => void
  className?: string
}

/** A row of a list that is one card, and opens what it shows. */
export const CardLink = ({ onPress, className, children }: Props) => (
  <Pressable role="button" onPress={onPress} className="mb-3 active:opacity-70">
    <Card className={className}>{children}</Card>
  </Pressable>
)
