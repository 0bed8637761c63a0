import type { StaticScreenProps } from '@react-navigation/native'
import { commentTextField, MAX_COMMENT_LENGTH, type Comment } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { TextEditor } from '../../components/posts/TextEditor'
import { useEditComment } from '../../hooks/api/use-comments'

type Props = StaticScreenProps<Pick<Comment, 'id' | 'postId' | 'text'>>

export function EditCommentScreen({ route }: Props) {
  const { t } = useTranslation()
  const edit = useEditComment(route.params)
  return (
    <TextEditor
      title={t('comments.edit')}
      label={t('comments.one')}
      text={route.params.text}
      field={commentTextField}
      max={MAX_COMMENT_LENGTH}
      onSave={edit.run}
    />
  )
}
