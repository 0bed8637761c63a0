import { deletionWording } from '@whiskerhood/shared'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '../../components/ui/Button'
import { Card } from '../../components/ui/Card'
import { Icon } from '../../components/ui/Icon'
import { Screen } from '../../components/ui/Screen'
import { SwitchRow } from '../../components/ui/SwitchRow'
import { Text } from '../../components/ui/Text'
import { useDeleteAccount } from '../../hooks/api/use-account-changes'
import { useLanguage } from '../../hooks/use-language'

export function DeleteAccountScreen() {
  const { t } = useTranslation()
  const language = useLanguage()
  const deletion = useDeleteAccount()
  const [deletesReviews, setDeletesReviews] = useState(false)

  return (
    <Screen title={t('deleteAccount.title')} scrolls>
      <Card className="gap-3 p-4">
        <Text variant="bodyStrong">{deletionWording.intro[language]}</Text>
        {deletionWording.removed[language].map(removed => (
          <View key={removed} className="flex-row gap-2">
            <View className="pt-0.5">
              <Icon of={X} color="danger" />
            </View>
            <Text className="flex-1">{removed}</Text>
          </View>
        ))}
      </Card>
      <Card>
        <SwitchRow
          label={deletionWording.deleteReviews[language]}
          detail={deletionWording.reviewsStay[language]}
          isOn={deletesReviews}
          onChange={setDeletesReviews}
        />
      </Card>
      {/* Not in the footer, where it could be pressed before the choice above was seen. */}
      <Button
        variant="danger"
        label={t('deleteAccount.action')}
        isBusy={deletion.isBusy}
        onPress={() => deletion.run({ reviews: deletesReviews ? 'delete' : 'keep' })}
      />
    </Screen>
  )
}
