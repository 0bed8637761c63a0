import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { MemberList } from '../../components/members/MemberList'
import { EmptyState } from '../../components/ui/EmptyState'
import { Screen } from '../../components/ui/Screen'
import { useFollows, type FollowSide } from '../../hooks/api/use-members'

function FollowsScreen({ id, side }: { id: string; side: FollowSide }) {
  const { t } = useTranslation()
  return (
    <Screen title={t(`profile.${side}.title`)}>
      <MemberList
        list={useFollows(id, side)}
        empty={
          <EmptyState scene="nap" title={t('profile.nobody')} body={t(`profile.${side}.empty`)} />
        }
      />
    </Screen>
  )
}

export const FollowersScreen = ({ route }: StaticScreenProps<{ id: string }>) => (
  <FollowsScreen id={route.params.id} side="followers" />
)

export const FollowingScreen = ({ route }: StaticScreenProps<{ id: string }>) => (
  <FollowsScreen id={route.params.id} side="following" />
)
