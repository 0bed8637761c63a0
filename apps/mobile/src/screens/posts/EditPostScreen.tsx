import type { StaticScreenProps } from '@react-navigation/native'
import { MAX_POST_LENGTH, postTextField } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { TextEditor } from '../../components/posts/TextEditor'
import { useEditPost } from '../../hooks/api/use-posts'

export function EditPostScreen({ route }: StaticScreenProps<{ id: string; text: string }>) {
  const { t } = useTranslation()
  const edit = useEditPost(route.params.id)
  return (
    <TextEditor
      title={t('posts.edit')}
      label={t('posts.text')}
      text={route.params.text}
      field={postTextField}
      max={MAX_POST_LENGTH}
      onSave={edit.run}
    />
  )
}
