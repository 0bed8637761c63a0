import type { AlertKind } from '@whiskerhood/shared'
import type { LucideIcon } from 'lucide-react-native'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Reply from 'lucide-react-native/icons/reply'
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import type { Tone } from '../ui/tones'

export const alertLooks: Record<AlertKind, { icon: LucideIcon; tone: Tone }> = {
  comment: { icon: MessageSquare, tone: 'info' },
  follow: { icon: UserRoundPlus, tone: 'success' },
  hiddenByModerator: { icon: EyeOff, tone: 'danger' },
  hiddenByReports: { icon: EyeOff, tone: 'warning' },
  reinstated: { icon: LockOpen, tone: 'success' },
  reply: { icon: Reply, tone: 'info' },
  restored: { icon: Eye, tone: 'success' },
  suspended: { icon: Lock, tone: 'danger' },
}
