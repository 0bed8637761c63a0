import type { AlertKind } from '@whiskerhood/shared'
import type { LucideIcon } from 'lucide-react-native'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Reply from 'lucide-react-native/icons/reply'
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import type { Tone } from '../ui/tones'

export const alertLooks: Record<AlertKind, { icon: LucideIcon; tone: Tone }> = {
  comment: { icon: MessageSquare, tone: 'info' },
  follow: { icon: UserRoundPlus, tone: 'success' },
  reply: { icon: Reply, tone: 'info' },
}
