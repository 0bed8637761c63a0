import { useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useCatFacts } from '../../hooks/use-cat-facts'
import type { OwnCat } from '../../lib/cats/records'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Bone } from '../ui/Skeleton'
import { Text } from '../ui/Text'
import { CatPhoto } from './CatPhoto'
import { UnsentTag } from './UnsentTag'

export function CatCard({ cat }: { cat: OwnCat }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { age, breed } = useCatFacts(cat)

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('CatHealth', { id: cat.id })}
      className="grow active:opacity-70"
    >
      <Card className="grow">
        <View>
          <CatPhoto photo={cat.photo} size="cover" />
          {!cat.isPublic && (
            <View
              role="img"
              aria-label={t('cats.private')}
              className="absolute bottom-2 right-2 rounded-full bg-card p-1.5"
            >
              <Icon of={Lock} size={14} />
            </View>
          )}
        </View>
        <View className="p-3">
          <Text variant="bodyStrong" numberOfLines={2}>
            {cat.name}
          </Text>
          {[breed, age].filter(Boolean).map((fact, index) => (
            <Text key={index} variant="small" color="muted">
              {fact}
            </Text>
          ))}
        </View>
        <View className="absolute inset-x-2 top-1">
          <UnsentTag recordId={cat.id} />
        </View>
      </Card>
    </Pressable>
  )
}

export const CatCardBones = () => (
  <View className="flex-row gap-3 pb-3">
    <Bone className="aspect-[2/3] flex-1 rounded-card" />
    <Bone className="aspect-[2/3] flex-1 rounded-card" />
  </View>
)
