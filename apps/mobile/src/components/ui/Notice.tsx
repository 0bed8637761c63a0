import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import Info from 'lucide-react-native/icons/info'
import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { tones, type Tone } from './tones'

interface Props extends PropsWithChildren {
  text: string
  tone?: Exclude<Tone, 'highlight'>
  icon?: LucideIcon
}

/** A sentence that must not be missed. Its children are its actions. */
export const Notice = ({ text, tone = 'neutral', icon = Info, children }: Props) => (
  <View className={clsx('rounded-control p-3', tones[tone].ground)}>
    <View className="flex-row gap-2">
      <Icon of={icon} color={tone === 'neutral' ? 'link' : tones[tone].color} />
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
    {children && <View className="-mb-2 ml-5 flex-row flex-wrap gap-x-2">{children}</View>}
  </View>
)
