import { cleanText, fitsLength } from '@whiskerhood/shared'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import type { ReactNode, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type TextInput } from 'react-native'
import { useDraft } from '../../hooks/use-draft'
import { lightTap } from '../../lib/haptics'
import { Counter } from './Counter'
import { IconButton } from './IconButton'
import { Input } from './Input'

interface Props {
  draftKey: string
  label: string
  max: number
  /** Resolves with whether the text was taken. If not, it goes back in the box. */
  onSend: (text: string) => Promise<boolean>
  onType?: () => unknown
  /** With something else to send, the box may be empty. */
  hasAttachment?: boolean
  /** A control before the box. */
  start?: ReactNode
  inputRef?: Ref<TextInput>
}

/** A growing text box and a send button, for a screen's footer. What is typed is kept as a draft. */
export function Composer(props: Props) {
  const { draftKey, label, max, onSend, onType, hasAttachment, start, inputRef } = props
  const { t } = useTranslation()
  const [typed, setTyped] = useDraft(draftKey, '')
  const text = cleanText(typed)

  function type(next: string) {
    setTyped(next)
    if (next) onType?.()
  }

  async function send() {
    lightTap()
    setTyped('')
    if (!(await onSend(text))) setTyped(typed)
  }

  return (
    <View>
      <View className="flex-row items-end gap-2">
        {start}
        <Input
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          value={typed}
          onChangeText={type}
          multiline
          className="max-h-32 min-h-11 flex-1 rounded-sheet border border-outline px-4 py-[11px] focus:border-link"
        />
        <IconButton
          icon={SendHorizontal}
          label={t('common.send')}
          color="on-primary"
          className="bg-primary"
          isDisabled={!(text || hasAttachment) || !fitsLength(text, max)}
          onPress={send}
        />
      </View>
      <Counter text={text} max={max} />
    </View>
  )
}
