import type { Comment } from '@whiskerhood/shared'
import CornerDownRight from 'lucide-react-native/icons/corner-down-right'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import type { ShownComment } from '../../hooks/api/use-comments'
import { useOpenMember } from '../../hooks/use-open-member'
import { useTimeAgo } from '../../hooks/use-time-ago'
import { QueuedStatus } from '../outbox/QueuedStatus'
import { Avatar } from '../ui/Avatar'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { HiddenTag } from '../ui/HiddenTag'
import { Icon } from '../ui/Icon'
import { LinkedText } from '../ui/LinkedText'
import { Text } from '../ui/Text'
import { CommentMenuButton } from './CommentMenuButton'

interface Props {
  comment: ShownComment
  postAuthorId: string
  /** Marks the comment that the reader came for. */
  isSought: boolean
  /** Left out for a member who cannot write. */
  onReply?: (comment: Comment) => void
}

export const CommentRow = memo(function CommentRow(props: Props) {
  const { comment, postAuthorId, isSought, onReply } = props
  const { t } = useTranslation()
  const openMember = useOpenMember()
  const timeAgo = useTimeAgo(comment.createdAt)
  const { author, text, replyTo, hidden, editedAt, queued } = comment

  return (
    <View role="article" className="flex-row gap-2">
      <Pressable
        role="button"
        aria-label={t('profile.open', { name: author.displayName })}
        onPress={() => openMember(author.id)}
        className="-m-1.5 self-start p-1.5 active:opacity-60"
      >
        <Avatar member={author} size="small" />
      </Pressable>
      <View className="flex-1">
        <Card className="gap-0.5 px-3 py-2">
          {isSought && <View className="absolute inset-y-0 left-0 w-1 bg-primary" />}
          <Text variant="smallStrong" numberOfLines={1} onPress={() => openMember(author.id)}>
            {author.displayName}
          </Text>
          {replyTo && (
            <View className="flex-row items-center gap-1">
              <Icon of={CornerDownRight} size={14} color="muted" />
              <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
                {t('comments.replyingTo', { name: replyTo.authorName })}
              </Text>
            </View>
          )}
          <LinkedText text={text} />
          {hidden && <HiddenTag />}
        </Card>
        <View className="flex-row items-center">
          {queued ? (
            <View className="flex-1 py-2">
              <QueuedStatus queued={queued} />
            </View>
          ) : (
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2 pl-3">
              <Text variant="small" color="muted">
                {editedAt ? `${timeAgo} · ${t('common.edited')}` : timeAgo}
              </Text>
              {onReply && (
                <Button
                  isCompact
                  variant="link"
                  label={t('comments.reply')}
                  aria-label={t('comments.replyTo', { name: author.displayName })}
                  onPress={() => onReply(comment)}
                />
              )}
            </View>
          )}
          <CommentMenuButton comment={comment} postAuthorId={postAuthorId} />
        </View>
      </View>
    </View>
  )
})
