import { useTranslation } from 'react-i18next'
import { Keyboard, Modal, ScrollView, View } from 'react-native'
import { useOverlays } from '../../store/overlays'
import { Button } from './Button'
import { Card } from './Card'
import { Text } from './Text'
import { ThemeScope } from './ThemeScope'

export function DialogHost() {
  const { t } = useTranslation()
  const dialog = useOverlays(state => state.dialog)
  if (!dialog) return null

  const { title, body, confirmLabel, cancelLabel, isDestructive, answer } = dialog
  return (
    // Not animated: while a modal fades, iOS drops any picker or prompt that the answer opens.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={Keyboard.dismiss}
      onRequestClose={() => answer(false)}
    >
      <ThemeScope>
        <View className="flex-1 items-center justify-center bg-scrim/50 px-6 py-16">
          <Card className="w-full max-w-sm shrink">
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-5">
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text color="muted" className="pb-3">
                {body}
              </Text>
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => answer(true)}
              />
              <Button
                variant="outline"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => answer(false)}
              />
            </ScrollView>
          </Card>
        </View>
      </ThemeScope>
    </Modal>
  )
}
