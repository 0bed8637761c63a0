import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Button, type ButtonProps } from '../ui/Button'
import { Mark } from '../ui/Mark'
import { Screen } from '../ui/Screen'
import { Text } from '../ui/Text'

/** On a shorter screen, the mark would push "Send a new code" out of sight. */
const HEIGHT_FOR_MARK = 660

interface Props extends PropsWithChildren {
  /** For a step that is part of something other than signing in. */
  title?: string
  heading: string
  intro: string
  action: ButtonProps
}

export function SignInStep({ title, heading, intro, action, children }: Props) {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
  return (
    <Screen title={title ?? t('signIn.title')} isTask scrolls footer={<Button {...action} />}>
      <View className="gap-2 py-4">
        {height >= HEIGHT_FOR_MARK && (
          <View className="items-center pb-1">
            <Mark size={72} />
          </View>
        )}
        <Text role="heading" aria-level={2} variant="section" className="text-center">
          {heading}
        </Text>
        <Text color="muted" className="text-center">
          {intro}
        </Text>
      </View>
      {children}
    </Screen>
  )
}
