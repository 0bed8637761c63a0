import { legalPages, legalPageTitles } from '@whiskerhood/shared'
import { View } from 'react-native'
import { useOpenLegalPage } from '../../hooks/api/use-operator'
import { useLanguage } from '../../hooks/use-language'
import { Button } from '../ui/Button'

export function LegalLinks() {
  const language = useLanguage()
  const open = useOpenLegalPage()
  return (
    <View className="flex-row flex-wrap justify-center gap-x-2">
      {legalPages.map(page => (
        <Button
          key={page}
          variant="link"
          isCompact
          label={legalPageTitles[page][language]}
          onPress={() => open(page)}
        />
      ))}
    </View>
  )
}
