import { cleanText, MAX_SEARCH_LENGTH } from '@whiskerhood/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { MemberResults, PostResults } from '../../components/search/SearchResults'
import { EmptyState } from '../../components/ui/EmptyState'
import { Screen } from '../../components/ui/Screen'
import { SearchField } from '../../components/ui/SearchField'
import { Segmented } from '../../components/ui/Segmented'

const kinds = ['members', 'posts'] as const

export function SearchScreen() {
  const { t } = useTranslation()
  const [typed, setTyped] = useState('')
  const [kind, setKind] = useState<(typeof kinds)[number]>('members')
  const Results = kind === 'members' ? MemberResults : PostResults

  return (
    <Screen title={t('search.title')}>
      <View className="gap-3 px-4 pb-1 pt-3">
        <SearchField
          label={t('search.field')}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
        />
        <Segmented
          label={t('search.title')}
          options={kinds}
          value={kind}
          labelOf={each => t(`search.${each}.label`)}
          onChange={setKind}
        />
      </View>
      {cleanText(typed) ? (
        <Results typed={typed} />
      ) : (
        <ScrollView>
          <EmptyState title={t(`search.${kind}.introTitle`)} body={t(`search.${kind}.intro`)} />
        </ScrollView>
      )}
    </Screen>
  )
}
