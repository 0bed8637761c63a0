import { useNavigation } from '@react-navigation/native'
import Heart from 'lucide-react-native/icons/heart'
import MessageSquare from 'lucide-react-native/icons/message-square'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import Animated, {
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated'
import { useLike, type ShownPost } from '../../hooks/api/use-posts'
import { useAsMember } from '../../hooks/use-as-member'
import { useFormat } from '../../hooks/use-format'
import { motion } from '../../theme/tokens'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

const counted = 'min-h-11 min-w-14 flex-row items-center gap-1.5 px-2 active:opacity-60'

function LikeButton({ post }: { post: ShownPost }) {
  const { t } = useTranslation()
  const { number } = useFormat()
  const { liked, likeCount, toggle } = useLike(post)
  const scale = useSharedValue(1)
  const color = liked ? 'link' : 'muted'

  function press() {
    scale.set(withSequence(withTiming(0.7, { duration: 0 }), withSpring(1, motion.spring)))
    toggle()
  }

  return (
    <Pressable
      role="button"
      aria-label={`${t(liked ? 'posts.unlike' : 'posts.like')}, ${t('posts.likes', { count: likeCount })}`}
      onPress={press}
      className={counted}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <Icon of={Heart} color={color} isFilled={liked} />
      </Animated.View>
      <Text variant="small" color={color}>
        {number(likeCount)}
      </Text>
    </Pressable>
  )
}

interface Props {
  post: ShownPost
  showsLikers: boolean
  onComment: () => void
}

export function PostActions({ post, showsLikers, onComment }: Props) {
  const { t } = useTranslation()
  const { number } = useFormat()
  const navigation = useNavigation()
  const asMember = useAsMember()

  return (
    <View className="-mx-2 -mb-2.5 -mt-2 flex-row flex-wrap items-center">
      <LikeButton post={post} />
      <Pressable
        role="button"
        aria-label={t('posts.comments', { count: post.commentCount })}
        onPress={onComment}
        className={counted}
      >
        <Icon of={MessageSquare} color="muted" />
        <Text variant="small" color="muted">
          {number(post.commentCount)}
        </Text>
      </Pressable>
      {showsLikers && post.likeCount > 0 && (
        <Button
          isCompact
          variant="link"
          className="ml-auto"
          label={t('posts.whoLiked')}
          onPress={() => asMember(() => navigation.navigate('Likes', { id: post.id }))}
        />
      )}
    </View>
  )
}
