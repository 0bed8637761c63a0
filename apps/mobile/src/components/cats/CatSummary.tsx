import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { useCatFacts } from '../../hooks/use-cat-facts'
import type { OwnCat } from '../../lib/cats/records'
import { Text } from '../ui/Text'
import { CatPhoto } from './CatPhoto'

interface Props extends PropsWithChildren {
  cat: OwnCat
  /** For a row of a list. */
  isSmall?: boolean
}

/** A cat's photo, with its name, breed, sex and age beside it. */
export function CatSummary({ cat, isSmall, children }: Props) {
  const { age, breed, sex } = useCatFacts(cat)
  const facts = [[breed, sex].filter(Boolean).join(' · '), age].filter(Boolean).join('\n')
  return (
    <View className="flex-row items-center gap-3">
      <CatPhoto photo={cat.photo} size={isSmall ? 'small' : 'medium'} />
      <View className="flex-1">
        <Text variant={isSmall ? 'bodyStrong' : 'title'}>{cat.name}</Text>
        {facts ? (
          <Text variant="small" color="muted">
            {facts}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  )
}
