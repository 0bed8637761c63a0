import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { ActivityButton } from '../alerts/ActivityButton'
import { MessagesButton } from '../messages/MessagesButton'
import { Header } from './Header'
import { Mark } from './Mark'
import { Text } from './Text'

interface Props extends PropsWithChildren {
  title: string
  hasMark?: boolean
  /** This tab's own icon buttons. */
  actions?: ReactNode
}

/** The frame of each of the tabs. */
export const TabScreen = ({ title, hasMark, actions, children }: Props) => (
  <View className="flex-1 bg-page">
    <Header>
      <View className="flex-1 flex-row items-center gap-1.5 pl-3">
        {hasMark && <Mark size={30} />}
        <Text role="heading" variant="tabHeader" allowFontScaling={!hasMark} className="shrink">
          {title}
        </Text>
      </View>
      {actions}
      <ActivityButton />
      <MessagesButton />
    </Header>
    <View className="flex-1">{children}</View>
  </View>
)
