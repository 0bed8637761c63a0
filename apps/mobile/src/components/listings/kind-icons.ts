import HouseHeart from 'lucide-react-native/icons/house-heart'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Siren from 'lucide-react-native/icons/siren'

export const kindIcons = { adoption: HouseHeart, missing: Siren, stray: PawPrint }
