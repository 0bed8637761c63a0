import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { MemberList } from '../../components/members/MemberList'
import { EmptyState } from '../../components/ui/EmptyState'
import { Screen } from '../../components/ui/Screen'
import { useLikers } from '../../hooks/api/use-posts'

export function LikesScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  return (
    <Screen title={t('posts.whoLiked')}>
      <MemberList
        list={useLikers(route.params.id)}
        empty={
          <EmptyState scene="nap" title={t('posts.noLikesTitle')} body={t('posts.noLikesBody')} />
        }
      />
    </Screen>
  )
}
