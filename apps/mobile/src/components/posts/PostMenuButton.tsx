import { useNavigation } from '@react-navigation/native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import UserMinus from 'lucide-react-native/icons/user-minus'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useTranslation } from 'react-i18next'
import { useBlock } from '../../hooks/api/use-blocks'
import { useFollow } from '../../hooks/api/use-follow'
import { useDeletePost, useReportPost, type ShownPost } from '../../hooks/api/use-posts'
import { copyItem } from '../../lib/clipboard'
import { showMenu } from '../../store/overlays'
import { useMember } from '../../store/session'
import { showQueuedMenu } from '../outbox/queued-actions'
import { IconButton } from '../ui/IconButton'

export function PostMenuButton({ post, onGone }: { post: ShownPost; onGone?: () => void }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, author, text, queued } = post
  const isOwn = useMember()?.id === author.id
  const follow = useFollow(author, post.followingAuthor)
  const deletion = useDeletePost(id)
  const report = useReportPost(id, onGone)
  const block = useBlock(author)
  const name = author.displayName

  const openMenu = () =>
    showMenu([
      isOwn
        ? {
            label: t('posts.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('EditPost', { id, text }),
          }
        : {
            label: t(follow.isFollowing ? 'posts.unfollow' : 'posts.follow', { name }),
            icon: follow.isFollowing ? UserMinus : UserPlus,
            onPress: follow.toggle,
          },
      copyItem(text),
      !isOwn && report.menuItem,
      !isOwn && block.menuItem(onGone),
      isOwn && {
        label: t('posts.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: async () => (await deletion.run()) && onGone?.(),
      },
    ])

  return (
    <IconButton
      icon={Ellipsis}
      color="muted"
      label={t('posts.options', { name })}
      className="-mr-2.5"
      onPress={queued ? () => showQueuedMenu(queued) : openMenu}
    />
  )
}
