import type { FlashListRef } from '@shopify/flash-list'
import type { FeedScope } from '@whiskerhood/shared'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { useEffect, useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useFeed } from '../../hooks/api/use-feed'
import { useWithUnsentPosts, type ShownPost } from '../../hooks/api/use-posts'
import { shadows } from '../../theme/tokens'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { PostList } from './PostList'

export function FeedList({ scope, empty }: { scope: FeedScope; empty: ReactNode }) {
  const { t } = useTranslation()
  const { feed, hasNewPosts, showNewPosts } = useFeed(scope)
  const withUnsent = useWithUnsentPosts(feed)
  const list = useRef<FlashListRef<ShownPost>>(null)

  // What one has just written is at the top, wherever one was reading.
  const [first] = withUnsent.items
  const justWritten = first?.queued && first.id
  useEffect(() => {
    if (justWritten) list.current?.scrollToTop()
  }, [justWritten])

  return (
    <View className="flex-1">
      <PostList
        list={scope === 'all' ? withUnsent : feed}
        listRef={list}
        empty={empty}
        hasFloatingButton
      />
      {hasNewPosts && (
        <Pressable
          role="button"
          onPress={() => {
            list.current?.scrollToTop()
            void showNewPosts()
          }}
          style={shadows.floating}
          className="absolute top-4 min-h-11 flex-row items-center gap-1.5 self-center rounded-full bg-primary px-4 active:opacity-80"
        >
          <Icon of={ArrowUp} size={16} color="on-primary" />
          <Text variant="smallStrong" color="on-primary">
            {t('feed.newPosts')}
          </Text>
        </Pressable>
      )}
    </View>
  )
}
