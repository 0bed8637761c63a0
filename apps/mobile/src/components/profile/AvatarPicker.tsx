import type { MemberSummary } from '@whiskerhood/shared'
import { View } from 'react-native'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { PhotoMenuButton } from '../photos/PhotoMenuButton'
import { Portrait } from './Portrait'

interface Props {
  member: MemberSummary
  photo: AnyPhoto | null
  onChange: (photo: AnyPhoto | null) => void
}

export const AvatarPicker = ({ member, photo, onChange }: Props) => (
  <View className="flex-row items-center gap-4">
    <Portrait member={member} photo={photo} />
    <PhotoMenuButton hasPhoto={photo !== null} onChange={onChange} />
  </View>
)
