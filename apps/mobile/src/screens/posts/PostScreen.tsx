import type { StaticScreenProps } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import type { Comment } from '@whiskerhood/shared'
import { useCallback, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type TextInput } from 'react-native'
import { CommentComposer, startReply } from '../../components/posts/CommentComposer'
import { CommentRow } from '../../components/posts/CommentRow'
import { PostBones } from '../../components/posts/PostBones'
import { PostCard } from '../../components/posts/PostCard'
import { useScrollToComment } from '../../components/posts/use-scroll-to-comment'
import { PagedList } from '../../components/ui/PagedList'
import { QueryView, shownData } from '../../components/ui/QueryView'
import { Screen } from '../../components/ui/Screen'
import { Section } from '../../components/ui/Section'
import { Text } from '../../components/ui/Text'
import { useComments, type ShownComment } from '../../hooks/api/use-comments'
import { usePost } from '../../hooks/api/use-posts'
import { useIsSuspended } from '../../hooks/use-is-suspended'

/** An alert names the comment that it is about. */
export function PostScreen({ route }: StaticScreenProps<{ id: string; commentId?: string }>) {
  const { t } = useTranslation()
  const { id, commentId } = route.params
  const isSuspended = useIsSuspended()
  const query = usePost(id)
  const comments = useComments(id)
  const list = useRef<FlashListRef<ShownComment>>(null)
  const input = useRef<TextInput>(null)
  const scrollToComment = useScrollToComment(list, comments, commentId)

  const reply = useCallback((comment: Comment) => {
    startReply(comment)
    input.current?.focus()
  }, [])

  /** Waits a frame, for the new row to be in the list. */
  const showNewest = () => requestAnimationFrame(() => list.current?.scrollToEnd())

  return (
    <Screen
      title={t('posts.title')}
      footer={
        shownData(query) &&
        !isSuspended && <CommentComposer postId={id} inputRef={input} onQueued={showNewest} />
      }
    >
      <QueryView
        query={query}
        bones={
          <View className="px-4 pt-3">
            <PostBones />
          </View>
        }
      >
        {post => (
          <PagedList
            list={comments}
            listRef={list}
            onCommitLayoutEffect={scrollToComment}
            header={
              <View className="gap-1 pb-3">
                <PostCard post={post} onComment={() => input.current?.focus()} />
                <Section title={t('comments.title')} />
              </View>
            }
            renderItem={comment => (
              <CommentRow
                comment={comment}
                postAuthorId={post.author.id}
                isSought={comment.id === commentId}
                onReply={isSuspended ? undefined : reply}
              />
            )}
            empty={
              <Text color="muted" className="py-6 text-center">
                {t('comments.empty')}
              </Text>
            }
          />
        )}
      </QueryView>
    </Screen>
  )
}
