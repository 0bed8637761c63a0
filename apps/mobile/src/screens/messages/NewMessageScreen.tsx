import { useNavigation } from '@react-navigation/native'
import { cleanText, MAX_SEARCH_LENGTH, type MemberSummary } from '@whiskerhood/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MemberList } from '../../components/members/MemberList'
import { NoResults } from '../../components/search/SearchResults'
import { EmptyState } from '../../components/ui/EmptyState'
import { Screen } from '../../components/ui/Screen'
import { SearchField } from '../../components/ui/SearchField'
import { useFollows } from '../../hooks/api/use-members'
import { useMemberSearch } from '../../hooks/api/use-search'
import { useOpenConversation } from '../../hooks/use-chat'
import { useMember } from '../../store/session'

/** Offers the people whom one follows, until a name is typed. */
function Recipients({ ownId, typed }: { ownId: string; typed: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openConversation = useOpenConversation()
  const followed = useFollows(ownId, 'following')
  const found = useMemberSearch(typed)

  /** Back from the conversation leads to the list, not to this search. */
  function choose(member: MemberSummary) {
    navigation.goBack()
    openConversation(member)
  }

  if (!cleanText(typed)) {
    const hint = <EmptyState title={t('conversations.whoTitle')} body={t('search.members.intro')} />
    return <MemberList list={followed} onChoose={choose} empty={hint} />
  }
  const others = { ...found, items: found.items.filter(({ id }) => id !== ownId) }
  return <MemberList list={others} onChoose={choose} empty={<NoResults kind="members" />} />
}

export function NewMessageScreen() {
  const { t } = useTranslation()
  const member = useMember()
  const [typed, setTyped] = useState('')

  return (
    <Screen title={t('conversations.new')}>
      <View className="px-4 pt-3">
        <SearchField
          label={t('conversations.search')}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
        />
      </View>
      {member && <Recipients ownId={member.id} typed={typed} />}
    </Screen>
  )
}
