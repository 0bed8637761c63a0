import type { BadgeCode } from '@whiskerhood/shared'
import type { LucideIcon } from 'lucide-react-native'
import HandHeart from 'lucide-react-native/icons/hand-heart'
import HouseHeart from 'lucide-react-native/icons/house-heart'
import Medal from 'lucide-react-native/icons/medal'
import Megaphone from 'lucide-react-native/icons/megaphone'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import Trophy from 'lucide-react-native/icons/trophy'

export const badgeIcons: Record<BadgeCode, LucideIcon> = {
  firstPost: PencilLine,
  communityVoice: Megaphone,
  rescuer: HouseHeart,
  volunteer: HandHeart,
  dedicatedVolunteer: Medal,
  contender: Trophy,
}
