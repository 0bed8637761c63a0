import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, type ButtonProps } from '../ui/Button'
import { Mark } from '../ui/Mark'
import { Screen } from '../ui/Screen'
import { Text } from '../ui/Text'

interface Props extends PropsWithChildren {
  /** For a step that is part of something other than signing in. */
  title?: string
  heading: string
  intro: string
  action: ButtonProps
}

export function SignInStep({ title, heading, intro, action, children }: Props) {
  const { t } = useTranslation()
  return (
    <Screen title={title ?? t('signIn.title')} isTask scrolls footer={<Button {...action} />}>
      <View className="gap-2 py-4">
        <View className="items-center pb-1">
          <Mark size={72} />
        </View>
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
