import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Children, type PropsWithChildren, type ReactNode } from 'react'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { Card } from './Card'
import { Icon } from './Icon'
import { Text } from './Text'

interface Props {
  label: string
  detail?: string
  icon?: LucideIcon
  /** What stands at its end. A row that can be pressed has a chevron unless this is given. */
  end?: ReactNode
  isDestructive?: boolean
  onPress?: () => unknown
}

const layout = 'min-h-14 flex-row items-center gap-3 px-4 py-2'

/** The screen's width over its text scale, below which a long word needs the icon's room. */
const CRAMPED = 200

/** A line of a settings list or a menu. */
export function Row({ label, detail, icon, end, isDestructive, onPress }: Props) {
  const { width, fontScale } = useWindowDimensions()
  const hasRoom = width / fontScale >= CRAMPED
  const content = (
    <>
      {icon && hasRoom && <Icon of={icon} size={22} color={isDestructive ? 'danger' : 'muted'} />}
      <View className="flex-1">
        <Text color={isDestructive ? 'danger' : 'ink'}>{label}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {end === undefined && onPress ? <Icon of={ChevronRight} color="muted" /> : end}
    </>
  )
  if (!onPress) return <View className={layout}>{content}</View>
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${layout} active:bg-tint`}>
      {content}
    </Pressable>
  )
}

/** Rows on one card, with a hairline between each two. */
export const RowGroup = ({ children }: PropsWithChildren) => (
  <Card>
    <View className="-mt-px">
      {Children.map(children, row => row && <View className="border-t border-divider">{row}</View>)}
    </View>
  </Card>
)
