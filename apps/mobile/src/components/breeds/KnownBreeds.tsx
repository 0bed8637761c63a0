import { breedNames, breeds } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLanguage } from '../../hooks/use-language'
import { Card } from '../ui/Card'
import { Section } from '../ui/Section'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'

export function KnownBreeds() {
  const { t } = useTranslation()
  const language = useLanguage()
  const names = breeds.map(breed => breedNames[breed][language]).sort()
  return (
    <Section title={t('detector.known')}>
      <Card className="gap-3 p-3">
        <View className="flex-row flex-wrap gap-2">
          {names.map(name => (
            <Tag key={name} label={name} />
          ))}
        </View>
        <Text variant="caption" color="muted">
          {t('detector.otherBreeds')}
        </Text>
      </Card>
    </Section>
  )
}
