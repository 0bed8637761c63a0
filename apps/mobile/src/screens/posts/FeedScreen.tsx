import { useNavigation } from '@react-navigation/native'
import type { FeedScope } from '@whiskerhood/shared'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FeedList } from '../../components/posts/FeedList'
import { EmptyState } from '../../components/ui/EmptyState'
import { FloatingButton } from '../../components/ui/FloatingButton'
import { IconButton } from '../../components/ui/IconButton'
import { Segmented } from '../../components/ui/Segmented'
import { TabScreen } from '../../components/ui/TabScreen'
import { useAsMember } from '../../hooks/use-as-member'
import { useIsSuspended } from '../../hooks/use-is-suspended'
import { useMember } from '../../store/session'

const scopes: FeedScope[] = ['all', 'following']

export function FeedScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const asMember = useAsMember()
  const isSuspended = useIsSuspended()
  const [chosenScope, setScope] = useState<FeedScope>('all')
  const scope = useMember() ? chosenScope : 'all'

  const compose = () =>
    asMember(() => {
      // One's own post does not show under Following.
      setScope('all')
      navigation.navigate('Compose')
    })

  const empty =
    scope === 'all' ? (
      <EmptyState
        title={t('feed.emptyTitle')}
        body={t('feed.emptyBody')}
        action={{ label: t('posts.newTitle'), onPress: compose }}
      />
    ) : (
      <EmptyState
        scene="nap"
        title={t('feed.emptyFollowingTitle')}
        body={t('feed.emptyFollowingBody')}
        action={{ label: t('feed.browse'), onPress: () => setScope('all') }}
      />
    )

  return (
    <TabScreen
      title={t('common.appName')}
      hasMark
      actions={
        <IconButton
          icon={Search}
          label={t('search.title')}
          onPress={() => asMember(() => navigation.navigate('Search'))}
        />
      }
    >
      <View className="px-4 pb-1 pt-3">
        <Segmented
          label={t('feed.title')}
          options={scopes}
          value={scope}
          labelOf={each => t(`feed.scopes.${each}`)}
          onChange={each => each !== scope && asMember(() => setScope(each))}
        />
      </View>
      <FeedList key={scope} scope={scope} empty={empty} />
      {!isSuspended && (
        <FloatingButton icon={PencilLine} label={t('posts.write')} onPress={compose} />
      )}
    </TabScreen>
  )
}
