import { useNavigation } from '@react-navigation/native'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Eraser from 'lucide-react-native/icons/eraser'
import { useTranslation } from 'react-i18next'
import { useBlock } from '../../hooks/api/use-blocks'
import { useClearConversation, useToggleMute } from '../../hooks/api/use-conversations'
import { useReport } from '../../hooks/api/use-reports'
import type { Thread } from '../../lib/chat/thread'
import { showMenu } from '../../store/overlays'
import { IconButton } from '../ui/IconButton'

export function ConversationMenuButton({ thread }: { thread: Thread }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { member, muted, blockedBy } = thread.conversation
  const hasMessages = thread.messages.length > 0
  const muting = useToggleMute(thread.conversation)
  const clearing = useClearConversation(thread)
  const report = useReport({ targetType: 'profile', targetId: member.id })
  const block = useBlock(member)

  const openMenu = () =>
    showMenu([
      hasMessages &&
        !blockedBy && {
          label: t(muted ? 'conversations.unmute' : 'conversations.mute'),
          icon: muted ? Bell : BellOff,
          onPress: muting.run,
        },
      report.menuItem,
      hasMessages && {
        label: t('conversations.clear'),
        icon: Eraser,
        isDestructive: true,
        onPress: async () => (await clearing.run()) && navigation.goBack(),
      },
      blockedBy !== 'you' && block.menuItem(),
    ])

  return <IconButton icon={Ellipsis} label={t('common.options')} onPress={openMenu} />
}
