import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MemberLine } from '../../components/members/MemberLine'
import { EmptyState } from '../../components/ui/EmptyState'
import { PagedList } from '../../components/ui/PagedList'
import { Screen } from '../../components/ui/Screen'
import { useLikers } from '../../hooks/api/use-posts'

export function LikesScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  return (
    <Screen title={t('posts.whoLiked')}>
      <PagedList
        list={useLikers(route.params.id)}
        renderItem={member => (
          <View className="py-2">
            <MemberLine member={member} />
          </View>
        )}
        empty={
          <EmptyState scene="nap" title={t('posts.noLikesTitle')} body={t('posts.noLikesBody')} />
        }
      />
    </Screen>
  )
}
