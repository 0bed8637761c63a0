import { MAX_COMMENT_LENGTH, type Comment } from '@whiskerhood/shared'
import { randomUUID } from 'expo-crypto'
import X from 'lucide-react-native/icons/x'
import type { Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type TextInput } from 'react-native'
import { useAsMember } from '../../hooks/use-as-member'
import { saveDraft, useDraft } from '../../hooks/use-draft'
import { enqueue } from '../../hooks/use-outbox'
import { useMember } from '../../store/session'
import { Composer } from '../ui/Composer'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'

const replyKey = (postId: string) => `reply/${postId}`

/** Makes the next comment on its post an answer to this one. */
export const startReply = ({ id, postId, author }: Comment) =>
  saveDraft(replyKey(postId), { id, authorName: author.displayName } satisfies Comment['replyTo'])

interface Props {
  postId: string
  inputRef: Ref<TextInput>
  onQueued: () => void
}

export function CommentComposer({ postId, inputRef, onQueued }: Props) {
  const { t } = useTranslation()
  const member = useMember()
  const asMember = useAsMember()
  const [replyTo, setReplyTo] = useDraft<Comment['replyTo']>(replyKey(postId), null)

  async function send(text: string): Promise<boolean> {
    if (!member) asMember()
    if (!member || !(await enqueue('comment', { id: randomUUID(), postId, text, replyTo })))
      return false
    setReplyTo(null)
    onQueued()
    return true
  }

  return (
    <>
      {replyTo && (
        <View className="-mt-3 flex-row items-center">
          <Text variant="small" color="muted" numberOfLines={1} className="flex-1">
            {t('comments.replyingTo', { name: replyTo.authorName })}
          </Text>
          <IconButton
            icon={X}
            color="muted"
            label={t('comments.cancelReply')}
            onPress={() => setReplyTo(null)}
          />
        </View>
      )}
      <Composer
        draftKey={`comment/${postId}`}
        label={t('comments.placeholder')}
        max={MAX_COMMENT_LENGTH}
        inputRef={inputRef}
        onSend={send}
      />
    </>
  )
}
