import type { AlertKind } from '@whiskerhood/shared'
import type { LucideIcon } from 'lucide-react-native'
import Award from 'lucide-react-native/icons/award'
import Bookmark from 'lucide-react-native/icons/bookmark'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Hand from 'lucide-react-native/icons/hand'
import HouseHeart from 'lucide-react-native/icons/house-heart'
import ImageOff from 'lucide-react-native/icons/image-off'
import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import MessageSquare from 'lucide-react-native/icons/message-square'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Reply from 'lucide-react-native/icons/reply'
import Siren from 'lucide-react-native/icons/siren'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Trophy from 'lucide-react-native/icons/trophy'
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import Vote from 'lucide-react-native/icons/vote'
import type { Tone } from '../ui/tones'

export const alertLooks: Record<AlertKind, { icon: LucideIcon; tone: Tone }> = {
  adoptionNearby: { icon: HouseHeart, tone: 'accent' },
  badge: { icon: Award, tone: 'highlight' },
  claim: { icon: Hand, tone: 'accent' },
  clinicRequestDecided: { icon: Stethoscope, tone: 'info' },
  comment: { icon: MessageSquare, tone: 'info' },
  competitionEnded: { icon: Trophy, tone: 'highlight' },
  entryRemoved: { icon: ImageOff, tone: 'warning' },
  eventCancelled: { icon: CalendarX, tone: 'danger' },
  eventChanged: { icon: CalendarClock, tone: 'warning' },
  follow: { icon: UserRoundPlus, tone: 'success' },
  hiddenByModerator: { icon: EyeOff, tone: 'danger' },
  hiddenByReports: { icon: EyeOff, tone: 'warning' },
  listingEnded: { icon: Bookmark, tone: 'success' },
  listingMatch: { icon: PawPrint, tone: 'warning' },
  lostCatNearby: { icon: Siren, tone: 'danger' },
  reinstated: { icon: LockOpen, tone: 'success' },
  reply: { icon: Reply, tone: 'info' },
  restored: { icon: Eye, tone: 'success' },
  sighting: { icon: Eye, tone: 'accent' },
  suspended: { icon: Lock, tone: 'danger' },
  votingOpened: { icon: Vote, tone: 'accent' },
}
