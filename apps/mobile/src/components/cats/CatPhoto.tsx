import { clsx } from 'clsx'
import Cat from 'lucide-react-native/icons/cat'
import { View } from 'react-native'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { PhotoImage } from '../photos/PhotoImage'
import { Icon } from '../ui/Icon'

const sizes = {
  small: { box: 'h-14 w-14 rounded-control', icon: 28 },
  medium: { box: 'h-[72px] w-[72px] rounded-card', icon: 36 },
  cover: { box: 'aspect-square w-full', icon: 56 },
}

export const CatPhoto = ({ photo, size }: { photo: AnyPhoto | null; size: keyof typeof sizes }) => (
  <View
    aria-hidden
    className={clsx('items-center justify-center overflow-hidden bg-track', sizes[size].box)}
  >
    {photo ? <PhotoImage photo={photo} /> : <Icon of={Cat} size={sizes[size].icon} color="link" />}
  </View>
)
