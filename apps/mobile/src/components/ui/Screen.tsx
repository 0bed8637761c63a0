import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { maxTextScale } from '../../theme/tokens'
import { Header } from './Header'
import { IconButton } from './IconButton'
import { ScrollingColumn } from './ScrollingColumn'
import { Text } from './Text'

interface Props extends PropsWithChildren {
  title: ReactNode
  /** Icon buttons at the end of the header. */
  actions?: ReactNode
  /** The main action or a composer, in a bar that stays above the keyboard. */
  footer?: ReactNode
  /** Lays the children out in a padded, scrolling column. Leave it off around a list. */
  scrolls?: boolean
  /** A task that rose from below is cancelled with a cross, where other screens go back. */
  isTask?: boolean
}

/** The frame of every screen above the tabs. */
export function Screen({ title, actions, footer, scrolls, isTask, children }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { bottom } = useSafeAreaInsets()

  const bar = footer ? (
    <View
      className="border-t border-divider bg-card px-4 pt-3"
      style={{ paddingBottom: bottom + 12 }}
    >
      {footer}
    </View>
  ) : (
    <View style={{ height: bottom }} />
  )

  return (
    <View className="flex-1 bg-page">
      <Header>
        <IconButton
          icon={isTask ? X : ChevronLeft}
          label={t(isTask ? 'common.cancel' : 'common.back')}
          onPress={() => navigation.goBack()}
        />
        <View className="flex-1 pr-2">
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant="header"
              numberOfLines={2}
              maxFontSizeMultiplier={maxTextScale.bar}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions}
      </Header>
      {scrolls ? (
        <ScrollingColumn
          footer={<KeyboardStickyView offset={{ opened: bottom }}>{bar}</KeyboardStickyView>}
        >
          {children}
        </ScrollingColumn>
      ) : (
        // The keyboard covers the home bar, so the room kept for that is given back.
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={styles.fill}
        >
          <View className="flex-1">{children}</View>
          {bar}
        </KeyboardAvoidingView>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
