import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { clsx } from 'clsx'
import type { ParseKeys } from 'i18next'
import type { LucideIcon } from 'lucide-react-native'
import { useTranslation } from 'react-i18next'
import { Platform, Pressable, View } from 'react-native'
import { Icon } from '../components/ui/Icon'
import { Text } from '../components/ui/Text'
import { lightTap } from '../lib/haptics'

export type TabLooks = Record<string, { icon: LucideIcon; label: ParseKeys }>

// VoiceOver has no word for a tab, and would read one as plain text.
const tabRole = Platform.OS === 'ios' ? 'button' : 'tab'

export function TabBar({
  state,
  navigation,
  insets,
  looks,
}: BottomTabBarProps & { looks: TabLooks }) {
  const { t } = useTranslation()
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const look = looks[name]
        if (!look) return null
        const isActive = state.index === index
        const color = isActive ? 'link' : 'muted'

        function open() {
          lightTap()
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
          if (!isActive) navigation.navigate(name)
        }

        return (
          // Each tab starts from its label's width, so that a long label is never cut off.
          <Pressable
            key={key}
            role={tabRole}
            aria-selected={isActive}
            onPress={open}
            className="min-h-[60px] flex-auto items-center justify-center gap-0.5 active:opacity-60"
          >
            <View className={clsx('rounded-full px-3.5 py-1', isActive && 'bg-primary/15')}>
              <Icon of={look.icon} size={22} color={color} />
            </View>
            <Text variant="tab" color={color} className="text-center">
              {t(look.label)}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
