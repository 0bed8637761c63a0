import { useNavigation } from '@react-navigation/native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useBlock } from '../../hooks/api/use-blocks'
import { useDeleteComment, useReportComment, type ShownComment } from '../../hooks/api/use-comments'
import { copyItem } from '../../lib/clipboard'
import { showMenu } from '../../store/overlays'
import { useMember } from '../../store/session'
import { showQueuedMenu } from '../outbox/queued-actions'
import { IconButton } from '../ui/IconButton'

interface Props {
  comment: ShownComment
  postAuthorId: string
}

export function CommentMenuButton({ comment, postAuthorId }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, postId, author, text, queued } = comment
  const memberId = useMember()?.id
  const isOwn = memberId === author.id
  const deletion = useDeleteComment(comment)
  const report = useReportComment(comment)
  const block = useBlock(author)

  const openMenu = () =>
    showMenu([
      isOwn && {
        label: t('comments.edit'),
        icon: Pencil,
        onPress: () => navigation.navigate('EditComment', { id, postId, text }),
      },
      copyItem(text),
      !isOwn && report.menuItem,
      !isOwn && block.menuItem(author.id === postAuthorId ? () => navigation.goBack() : undefined),
      (isOwn || memberId === postAuthorId) && {
        label: t('comments.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: deletion.run,
      },
    ])

  return (
    <IconButton
      icon={Ellipsis}
      color="muted"
      label={t('comments.options', { name: author.displayName })}
      onPress={queued ? () => showQueuedMenu(queued) : openMenu}
    />
  )
}
