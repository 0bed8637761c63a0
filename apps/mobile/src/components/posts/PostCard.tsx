import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ShownPost } from '../../hooks/api/use-posts'
import { useTimeAgo } from '../../hooks/use-time-ago'
import { ListingCardLink } from '../listings/ListingCardLink'
import { MemberLine } from '../members/MemberLine'
import { QueuedStatus } from '../outbox/QueuedStatus'
import { PhotoGrid } from '../photos/PhotoGrid'
import { Card } from '../ui/Card'
import { HiddenTag } from '../ui/HiddenTag'
import { LinkedText } from '../ui/LinkedText'
import { FoldedText } from './FoldedText'
import { PostActions } from './PostActions'
import { PostMenuButton } from './PostMenuButton'

interface Props {
  post: ShownPost
  /** Given on the post's own screen, where the card is shown whole and leads nowhere. */
  onComment?: () => void
}

export const PostCard = memo(function PostCard({ post, onComment }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const timeAgo = useTimeAgo(post.createdAt)
  const { id, author, text, photos, listing, hidden, editedAt, queued } = post
  const isOpen = onComment !== undefined
  const open = () => navigation.navigate('Post', { id })

  return (
    <View className="pb-3">
      <Card role="article" className="gap-2.5 p-3.5">
        <MemberLine member={author} details={[timeAgo, editedAt && t('common.edited')]}>
          <PostMenuButton post={post} onGone={isOpen ? () => navigation.goBack() : undefined} />
        </MemberLine>
        {hidden && <HiddenTag />}
        {isOpen || queued ? (
          <LinkedText text={text} />
        ) : (
          <FoldedText id={id} text={text} onPress={open} />
        )}
        <PhotoGrid photos={photos} />
        {listing && <ListingCardLink listing={listing} />}
        {queued ? (
          <QueuedStatus queued={queued} />
        ) : (
          <PostActions post={post} showsLikers={isOpen} onComment={onComment ?? open} />
        )}
      </Card>
    </View>
  )
})
