import type { MemberSummary } from '@whiskerhood/shared'
import { View } from 'react-native'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { PhotoImage } from '../photos/PhotoImage'
import { Avatar } from '../ui/Avatar'

/** A large avatar whose photo may have no public URL, being hidden or not yet uploaded. */
export const Portrait = ({ member, photo }: { member: MemberSummary; photo?: AnyPhoto | null }) => (
  <View aria-hidden className="overflow-hidden rounded-full">
    <Avatar member={photo === undefined ? member : { ...member, avatarUrl: null }} size="large" />
    {photo && <PhotoImage photo={photo} />}
  </View>
)
